import type { FormSubmission, FormTemplates } from '@/domain/account/records';
import { sectionsOf } from '@/domain/account/sections';
import { formatsFor } from '@/domain/formats';
import { displayPhone } from '@/domain/input/phone';
import { inLanguage } from '@/domain/localized';

import { PDF_WORDS } from './pdf-words';
import { openPdf, type PdfWriter } from './pdf-writer';

const SIGNATURE_BOX: [number, number] = [220, 110];
const SIGNATURE_HEIGHT = SIGNATURE_BOX[1] + 90;
const CONSENT_HEIGHT = 100;

/** What the forms of one signing have in common. */
export interface Signing extends Pick<FormSubmission, 'answers' | 'language' | 'signedAt'> {
  studioName: string;
  member: { id: string; name: string; birthDate: string; phone: string; email: string };
  templates: FormTemplates;
  signature: Buffer;
}

type Part = (pdf: PdfWriter, submission: FormSubmission, signing: Signing) => void;

function writeSections(pdf: PdfWriter, body: string): void {
  for (const { heading, text } of sectionsOf(body)) {
    if (heading) pdf.text(heading, 'heading');
    pdf.text(text);
    pdf.space(8);
  }
}

const writeHead: Part = (pdf, { type, templateVersion, language }, { studioName, member }) => {
  const words = PDF_WORDS[language];
  pdf.text(studioName, 'accent');
  pdf.text(words[type], 'title');
  pdf.text(`${words.version} ${templateVersion}`, 'small');
  pdf.space(10);
  pdf.text(`${words.member}: ${member.name}`, 'heading');
  pdf.text(`${words.birthDate}: ${formatsFor(language).date(member.birthDate, 'long')}`);
  pdf.text(`${words.phone}: ${displayPhone(member.phone)}`);
  pdf.text(`${words.email}: ${member.email}`);
  pdf.space(10);
};

const writeForm: Part = (pdf, { type, language, questions, answers }, { templates }) => {
  writeSections(pdf, inLanguage(templates[type].body, language));
  questions.forEach(({ id, text }, index) => {
    const answer = answers[id];
    pdf.text(`${index + 1}. ${inLanguage(text, language)}`, 'heading');
    pdf.text(PDF_WORDS[language][answer?.yes ? 'yes' : 'no'], answer?.yes ? 'accent' : 'body');
    if (answer?.note) pdf.text(answer.note);
    pdf.space(8);
  });
};

const writeConsent: Part = (pdf, { language, noticeVersion }, { templates }) => {
  const words = PDF_WORDS[language];
  pdf.text(words.notice, 'heading');
  pdf.text(words.noticeShown(noticeVersion));
  // A signature alone on its page would not show what it signs.
  pdf.space(8, CONSENT_HEIGHT + SIGNATURE_HEIGHT);
  pdf.text(words.consent, 'heading');
  writeSections(pdf, inLanguage(templates.health.consent, language));
  pdf.text(words.consentGiven, 'accent');
  pdf.space(10, SIGNATURE_HEIGHT);
};

const writeSignature: Part = (pdf, { language, signedAt }, { member, signature }) => {
  const words = PDF_WORDS[language];
  pdf.text(words.signature, 'heading');
  pdf.picture(signature, SIGNATURE_BOX);
  pdf.text(member.name, 'heading');
  pdf.text(words.signedAt(formatsFor(language).dateTime(signedAt, 'long')), 'small');
  if (pdf.usedCodePoints()) pdf.text(words.codePoints, 'small');
};

export async function buildSignedPdf(
  submission: FormSubmission,
  signing: Signing,
): Promise<Buffer> {
  const { type, templateVersion, language, signedAt } = submission;
  const words = PDF_WORDS[language];
  const pdf = await openPdf({ Title: words[type], CreationDate: signedAt }, language);
  writeHead(pdf, submission, signing);
  for (const write of [writeForm, writeConsent, writeSignature]) {
    pdf.rule();
    pdf.space(10, 0);
    write(pdf, submission, signing);
  }
  return pdf.finish(`${words[type]} · ${words.version} ${templateVersion}`);
}
