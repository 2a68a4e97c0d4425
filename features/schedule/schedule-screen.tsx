import { mdiClockEditOutline, mdiInbox, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { useProfile } from '@/services/session/profile';

import { InstructorWeek } from './instructor-week';
import { useDayChoice } from '../booking/week-agenda';
import { BellButton } from '../inbox/bell-button';
import { useWaitingRequests } from './requests/use-requests';
import { StudioDay } from './studio-day';

function StudioSchedule(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { navigate } = useNavigation();
  const day = useDayChoice();
  const anyWaiting = Boolean(useWaitingRequests().data?.length);
  return (
    <Screen
      title={t('common:tabs.Schedule')}
      actions={
        <IconButton
          icon={mdiInbox}
          label={t('common:tabs.Requests')}
          marked={anyWaiting}
          onPress={() => navigate('AllRequests')}
        />
      }
      footer={
        <Button
          icon={mdiPlus}
          label={t('addClass')}
          onPress={() => navigate('ClassEditor', { date: day.date })}
        />
      }
    >
      <StudioDay day={day} />
    </Screen>
  );
}

function OwnSchedule({ instructorId }: { instructorId: string }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const { navigate } = useNavigation();
  const hours = {
    label: t('hours.title'),
    onPress: () => navigate('WorkingHours', { instructorId }),
  };
  return (
    <Screen
      title={t('common:tabs.Schedule')}
      actions={
        <>
          <IconButton icon={mdiClockEditOutline} {...hours} />
          <BellButton />
        </>
      }
    >
      <InstructorWeek instructorId={instructorId} openHours={hours} />
    </Screen>
  );
}

export function ScheduleScreen(): ReactElement {
  const { id, role } = useProfile();
  return role === 'admin' ? <StudioSchedule /> : <OwnSchedule instructorId={id} />;
}
