import { mdiCalendarSync } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { Row } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { WeeklyBooking } from '@/domain/booking/records';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { useRecord } from '@/services/live/use-live';
import { callServer } from '@/services/server';

export function WeeklyBookingRow({ weekly }: { weekly: WeeklyBooking }): ReactElement | null {
  const { t } = useTranslation('schedule', { keyPrefix: 'member' });
  const format = useFormat();
  const last = useRecord('classSessions', weekly.lastClassId).data;
  const end = useAction(async () => {
    if (
      await confirm({
        title: t('endTitle'),
        message: t('endMessage'),
        confirmLabel: t('endConfirm'),
        destructive: true,
      })
    ) {
      await callServer('endWeeklyBooking', { weeklyBookingId: weekly.id });
    }
  });
  if (!last) return null;

  return (
    <Row
      icon={mdiCalendarSync}
      title={last.title}
      subtitle={t('weeklyUntil', {
        when: format.dateTime(last.startsAt, 'weekday'),
        date: format.date(studioDate(last.startsAt), 'dayMonth'),
      })}
      trailing={
        <Button compact variant="danger" label={t('end')} busy={end.busy} onPress={end.run} />
      }
    />
  );
}
