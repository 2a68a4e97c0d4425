import type { ErrorCode } from '@/domain/error-codes';
import type { RefusalValues } from '@/domain/refusal';

import { i18n } from './i18n';

export function errorText({ code, values }: { code: ErrorCode; values?: RefusalValues }): string {
  // A newer server may send a code that this build has no words for.
  return i18n.t(code, {
    ns: 'errors',
    replace: values,
    defaultValue: i18n.t('unexpected', { ns: 'errors' }),
  });
}
