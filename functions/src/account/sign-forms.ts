import isEqual from 'lodash/isEqual';

import type { FormSubmission, FormTemplates } from '@/domain/account/records';
import { registrationSchema } from '@/domain/account/registration';
import { formsToSign, versionsOf } from '@/domain/account/templates';
import { Refusal } from '@/domain/refusal';
import { studioDate } from '@/domain/time/studio-time';

import { signaturePicture } from './signature-picture';
import type { Signing } from './signed-pdf';
import { documentOf, storeSignedFiles, submissionOf } from './submissions';
import { readStudioName, readTemplates } from './templates';
import { parseInput } from '../core/callable';
import { db } from '../core/firebase';
import type { Handler, Input } from '../core/handlers';
import { collection, read } from '../core/store';
import { removeFile } from '../media/files';

function requireVersions(templates: FormTemplates, versions: Input<'signForms'>['versions']): void {
  if (!isEqual(versionsOf(templates), versions)) throw new Refusal('formsChanged');
}

async function removeUnlessFiled({ id, pdfUrl, signatureUrl }: FormSubmission): Promise<void> {
  const filed = await read(collection('formSubmissions').doc(id));
  if (filed?.pdfUrl !== pdfUrl) await Promise.all([pdfUrl, signatureUrl].map(removeFile));
}

function fileAndOpenGate(
  submissions: FormSubmission[],
  { member, templates }: Signing,
): Promise<void> {
  const profile = collection('users').doc(member.id);
  return db.runTransaction(async (transaction) => {
    requireVersions(await readTemplates(transaction), versionsOf(templates));
    const user = await read(profile, transaction);
    if (!user) throw new Refusal('signedOut');
    if (user.registrationComplete) return;

    for (const submission of submissions) {
      transaction.set(collection('formSubmissions').doc(submission.id), submission);
      transaction.set(collection('documents').doc(submission.id), documentOf(submission));
    }
    transaction.update(profile, {
      name: member.name,
      birthDate: member.birthDate,
      phone: member.phone,
      signedForms: { health: templates.health.version, agreement: templates.agreement.version },
      registrationComplete: true,
    });
  });
}

export const signForms: Handler<'signForms'> = async (input, { caller, now }) => {
  if (caller.registrationComplete) return;
  const [templates, studioName] = await Promise.all([readTemplates(), readStudioName()]);
  requireVersions(templates, input.versions);
  const types = formsToSign(caller, templates);
  const questions = types.flatMap((type) => templates[type].questions);
  const { name, birthDate, phone, answers, signature } = parseInput(
    registrationSchema(questions, studioDate(now)),
    input.registration,
  );

  const signing: Signing = {
    studioName,
    templates,
    member: { id: caller.id, email: caller.email, name, birthDate, phone },
    answers,
    signature: await signaturePicture(signature),
    language: input.language,
    signedAt: now,
  };
  const submissions = types.map((type) => submissionOf(type, signing));
  try {
    for (const submission of submissions) await storeSignedFiles(submission, signing);
    await fileAndOpenGate(submissions, signing);
  } finally {
    await Promise.all(submissions.map(removeUnlessFiled));
  }
};
