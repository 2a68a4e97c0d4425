import type { z } from 'zod';

import { formatsFor } from '@/domain/formats';
import { problemOf } from '@/domain/refusal';
import { errorText } from '@/localization/error-text';
import { i18n } from '@/localization/i18n';
import { usePreferences } from '@/services/preferences';

function limit(bound: number | bigint): { limit: string } {
  return { limit: formatsFor(usePreferences.getState().language).number(Number(bound)) };
}

/** Puts a schema's complaint into the user's language, so schemas themselves hold no text. */
export function issueText(issue: z.core.$ZodRawIssue): string {
  const code = problemOf(issue);
  if (code) return errorText({ code });
  if ((issue.input ?? '') === '') return errorText({ code: 'required' });

  if (issue.code === 'too_small') {
    if (issue.origin === 'string') return i18n.t('field.tooShort', limit(issue.minimum));
    if (issue.origin === 'array') return i18n.t('field.tooFew', limit(issue.minimum));
    if (!issue.inclusive) return i18n.t('field.moreThan', limit(issue.minimum));
    return issue.minimum === 0
      ? i18n.t('field.notNegative')
      : i18n.t('field.atLeast', limit(issue.minimum));
  }
  if (issue.code === 'too_big') {
    if (issue.origin === 'string') return i18n.t('field.tooLong', limit(issue.maximum));
    return i18n.t(
      issue.origin === 'array' ? 'field.tooMany' : 'field.atMost',
      limit(issue.maximum),
    );
  }
  if (issue.code === 'invalid_type' && issue.expected === 'int') return i18n.t('field.wholeNumber');
  return i18n.t('field.invalid');
}
