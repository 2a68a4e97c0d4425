import type { TemplateContent, TemplateId } from '@/domain/account/records';

import { AGREEMENT } from './agreement';
import { CONSENT } from './consent';
import { HEALTH_DECLARATION, HEALTH_QUESTIONS } from './health';
import { NOTICE } from './notice';

const textOnly = { questions: [], consent: { tr: '', en: '' } };

/** A starting point for the studio's lawyer, not legal advice. */
export const STARTER_TEMPLATES: Record<TemplateId, TemplateContent> = {
  health: { body: HEALTH_DECLARATION, questions: HEALTH_QUESTIONS, consent: CONSENT },
  agreement: { ...textOnly, body: AGREEMENT },
  notice: { ...textOnly, body: NOTICE },
};
