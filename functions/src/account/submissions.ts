import { randomUUID } from 'node:crypto';

import {
  type FormSubmission,
  type FormType,
  type MemberDocument,
  submissionId,
} from '@/domain/account/records';
import { userFolder } from '@/domain/media/paths';

import { PDF_WORDS } from './pdf-words';
import { buildSignedPdf, type Signing } from './signed-pdf';
import { storeFile } from '../media/files';

/** Each attempt has files of its own, so a second one never overwrites what the first has filed. */
export function submissionOf(type: FormType, signing: Signing): FormSubmission {
  const { member, templates, language, signedAt } = signing;
  const { version, questions } = templates[type];
  const id = submissionId(member.id, type, version);
  const folder = userFolder(member.id, 'forms', id);
  return {
    id,
    userId: member.id,
    type,
    templateVersion: version,
    noticeVersion: templates.notice.version,
    language,
    questions,
    answers: type === 'health' ? signing.answers : {},
    consentGiven: true,
    signatureUrl: `${folder}/${randomUUID()}`,
    pdfUrl: `${folder}/${randomUUID()}`,
    signedAt,
  };
}

export function documentOf(submission: FormSubmission): MemberDocument {
  const { id, type } = submission;
  return {
    id,
    memberId: submission.userId,
    title: PDF_WORDS[submission.language][type],
    fileUrl: submission.pdfUrl,
    fileKind: 'pdf',
    kind: 'form',
    form: { type, version: submission.templateVersion },
    createdAt: submission.signedAt,
  };
}

export async function storeSignedFiles(
  submission: FormSubmission,
  signing: Signing,
): Promise<void> {
  await storeFile(submission.signatureUrl, 'picture', signing.signature);
  await storeFile(submission.pdfUrl, 'pdf', await buildSignedPdf(submission, signing));
}
