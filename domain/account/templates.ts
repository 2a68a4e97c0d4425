import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

import {
  FORM_TYPES,
  type FormTemplate,
  type FormTemplates,
  type FormType,
  TEMPLATE_IDS,
  type TemplateId,
} from './records';
import { idSchema, localizedText, optionalLocalizedText } from '../input/schemas';
import { inLanguage } from '../localized';
import { problem } from '../refusal';
import type { User } from '../user';

export const MOST_QUESTIONS = 30;

export const templateIdSchema = z.enum(TEMPLATE_IDS);

export const templateSchema = z
  .object({
    id: templateIdSchema,
    /** The version that this will be: one more than the one that was edited. */
    version: z.int().min(1),
    body: localizedText(30_000),
    questions: z
      .array(z.object({ id: idSchema, text: localizedText(300) }))
      .max(MOST_QUESTIONS)
      .refine((questions) => new Set(questions.map(({ id }) => id)).size === questions.length),
    consent: optionalLocalizedText(5000),
  })
  .refine(
    ({ id, questions }) => (id === 'health') === questions.length > 0,
    problem('healthQuestionsMissing', ['questions']),
  )
  .refine(
    ({ id, consent }) => id !== 'health' || inLanguage(consent, 'tr') !== '',
    problem('required', ['consent']),
  );

/** Null until the studio has all of them. */
export function templatesById(templates: readonly FormTemplate[]): FormTemplates | null {
  const byId = keyBy(templates, 'id');
  return TEMPLATE_IDS.every((id) => id in byId) ? (byId as FormTemplates) : null;
}

export function versionsOf(templates: FormTemplates): Record<TemplateId, number> {
  return mapValues(templates, ({ version }) => version);
}

/** The forms with a version that the user has not signed. Whoever is held at the gate has some. */
export function formsToSign(
  user: Pick<User, 'registrationComplete' | 'signedForms'>,
  templates: FormTemplates,
): FormType[] {
  if (user.registrationComplete) return [];
  const outdated = FORM_TYPES.filter((type) => user.signedForms[type] < templates[type].version);
  return outdated.length > 0 ? outdated : [...FORM_TYPES];
}

export function hasSignedBefore({ signedForms }: Pick<User, 'signedForms'>): boolean {
  return FORM_TYPES.some((type) => signedForms[type] > 0);
}
