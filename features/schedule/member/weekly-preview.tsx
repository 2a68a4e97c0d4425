import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/patterns/rows';
import type { PlannedDate } from '@/domain/booking/contracts';
import { errorText } from '@/localization/error-text';
import { useFormat } from '@/localization/use-format';

export function WeeklyPreview({ plan }: { plan: PlannedDate[] }): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'member' });
  const format = useFormat();
  return (
    <RowGroup caption={t('weeklyHint')}>
      {plan.map(({ date, skipped }) => (
        <Row
          key={date}
          title={format.date(date, 'dayMonth')}
          subtitle={skipped ? errorText({ code: skipped }) : undefined}
          badge={skipped ? { label: t('skipped'), tone: 'amber' } : { label: t('willBook') }}
        />
      ))}
    </RowGroup>
  );
}
