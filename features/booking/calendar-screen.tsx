import { mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { Button } from '@/components/primitives/button';
import { Segmented } from '@/components/primitives/segmented';
import { Touchable } from '@/components/primitives/touchable';
import { FEW_SESSIONS, sessionsLeft } from '@/domain/booking/sessions';
import { useStudioToday } from '@/services/clock';
import { useParams } from '@/services/navigation';

import { MyRequests } from './my-requests';
import { MyWeek } from './my-week';
import { RequestSheet } from './request/request-sheet';
import { Timetable } from './timetable';
import { useActivePackages, usePendingRequests } from './use-bookings';
import { useDayChoice } from './week-agenda';

function SessionsBadge(): ReactElement | null {
  const { t } = useTranslation('booking');
  const { navigate } = useNavigation();
  const packages = useActivePackages().data;
  const today = useStudioToday();
  if (!packages) return null;

  const count = sessionsLeft(packages, today);
  const label = t('sessionsLeft', { count });
  return (
    <Touchable
      label={label}
      onPress={() => navigate('SessionHistory')}
      className="min-h-11 justify-center"
    >
      <Badge label={label} tone={count > FEW_SESSIONS ? 'brand' : 'amber'} />
    </Touchable>
  );
}

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const { navigate } = useNavigation();
  const view = useParams<'Calendar'>()?.view ?? 'week';
  const day = useDayChoice();
  const today = useStudioToday();
  const waiting = usePendingRequests().data?.length;
  const [requesting, setRequesting] = useState(false);
  const show = (next: typeof view): void =>
    navigate('Tabs', { screen: 'Calendar', params: { view: next } });

  return (
    <Screen
      title={t('common:tabs.Calendar')}
      actions={<SessionsBadge />}
      pinned={
        <Segmented
          value={view}
          onChange={show}
          options={[
            { value: 'week', label: t('calendar.week') },
            { value: 'timetable', label: t('calendar.timetable') },
            {
              value: 'requests',
              label: `${t('calendar.requests')}${waiting ? ` · ${waiting}` : ''}`,
            },
          ]}
        />
      }
      footer={
        <Button icon={mdiPlus} label={t('request.open')} onPress={() => setRequesting(true)} />
      }
    >
      {view === 'timetable' ? (
        <Timetable day={day} />
      ) : view === 'requests' ? (
        <MyRequests />
      ) : (
        <MyWeek day={day} onShow={show} />
      )}
      {requesting && (
        <RequestSheet
          initialSelection={day.date > today ? { from: day.date } : {}}
          onClose={() => setRequesting(false)}
        />
      )}
    </Screen>
  );
}
