import { mdiDoorClosedLock } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import type { Closure } from '@/domain/booking/records';

export function ClosedNotice({
  closure,
  action,
}: {
  closure: Closure;
  action?: { label: string; onPress: () => unknown };
}): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Notice
      icon={mdiDoorClosedLock}
      tone="amber"
      message={t('calendar.closed', { reason: closure.reason })}
      action={action}
    />
  );
}
