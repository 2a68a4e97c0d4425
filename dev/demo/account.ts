import { FORM_TYPES } from '@/domain/account/records';
import { DAY_MS } from '@/domain/time/calendar-date';
import { signaturePicture } from '@/functions/src/account/signature-picture';
import type { Signing } from '@/functions/src/account/signed-pdf';
import { documentOf, storeSignedFiles, submissionOf } from '@/functions/src/account/submissions';
import { readStudioName, readTemplates } from '@/functions/src/account/templates';
import { collection, readOrRefuse, writeAll } from '@/functions/src/core/store';
import { loadFormTemplates } from '@/scripts/setup/load-form-templates';

import { LOGINS } from '../logins';
import { drawnSignature } from './signature';

/** Signs both forms on the day of joining. A question with no note is answered "no". */
async function seedSignedForms(memberId: string, notes: Record<string, string>): Promise<void> {
  const member = await readOrRefuse(collection('users').doc(memberId));
  const templates = await readTemplates();
  const signing: Signing = {
    studioName: await readStudioName(),
    templates,
    member: { ...member, birthDate: member.birthDate ?? '1990-05-12' },
    answers: Object.fromEntries(
      templates.health.questions.map(({ id }) => [id, { yes: id in notes, note: notes[id] ?? '' }]),
    ),
    signature: await signaturePicture(await drawnSignature()),
    language: member.language,
    signedAt: member.createdAt,
  };
  const submissions = FORM_TYPES.map((type) => submissionOf(type, signing));
  await Promise.all(submissions.map((submission) => storeSignedFiles(submission, signing)));
  await writeAll('formSubmissions', submissions);
  await writeAll('documents', submissions.map(documentOf));
}

export async function seedAccount(now: Date): Promise<void> {
  await loadFormTemplates(new Date(now.getTime() - 300 * DAY_MS));
  await Promise.all([
    seedSignedForms(LOGINS.member.id, {
      spine: 'Mild lower back pain after long days at the desk. I avoid deep back bends.',
    }),
    seedSignedForms(LOGINS.empty.id, {}),
  ]);
}
