import type { Language, Localized } from '../localized';

export const FORM_TYPES = ['health', 'agreement'] as const;
export type FormType = (typeof FORM_TYPES)[number];

/** The data protection notice informs, and so is read but not signed. */
export const TEMPLATE_IDS = [...FORM_TYPES, 'notice'] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export interface HealthQuestion {
  id: string;
  text: Localized;
}

export interface TemplateContent {
  body: Localized;
  /** Only the health declaration has questions, and the explicit consent that covers the answers. */
  questions: HealthQuestion[];
  consent: Localized;
}

/** The current version of a text. Earlier ones live on in the PDFs that were signed. */
export interface FormTemplate extends TemplateContent {
  id: TemplateId;
  version: number;
  publishedAt: Date;
}

export type FormTemplates = Record<TemplateId, FormTemplate>;

export interface HealthAnswer {
  yes: boolean;
  note: string;
}

export interface FormSubmission {
  id: string;
  userId: string;
  type: FormType;
  templateVersion: number;
  /** Of the data protection notice that was shown. */
  noticeVersion: number;
  language: Language;
  /** As they were asked, since a later version may ask others. */
  questions: HealthQuestion[];
  /** By question id. */
  answers: Record<string, HealthAnswer>;
  consentGiven: boolean;
  signatureUrl: string;
  pdfUrl: string;
  signedAt: Date;
}

/** One for each version of a form, so that signing it twice files it once. */
export function submissionId(userId: string, type: FormType, version: number): string {
  return `${userId}-${type}-${version}`;
}

export const UPLOADED_KINDS = ['invoice', 'other'] as const;
export const FILE_KINDS = ['pdf', 'picture'] as const;

export interface MemberDocument {
  /** A signed form's document has the id of its submission. */
  id: string;
  memberId: string;
  title: string;
  fileUrl: string;
  fileKind: (typeof FILE_KINDS)[number];
  kind: 'form' | (typeof UPLOADED_KINDS)[number];
  /** Which form this is, so that each reader sees its name in their own language. */
  form: { type: FormType; version: number } | null;
  createdAt: Date;
}

export interface AccountCollections {
  formTemplates: FormTemplate;
  formSubmissions: FormSubmission;
  documents: MemberDocument;
}
