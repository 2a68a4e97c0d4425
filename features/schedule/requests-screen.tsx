import { mdiInbox } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { ShowMore } from '@/components/patterns/show-more';
import { Segmented } from '@/components/primitives/segmented';
import type { Pages } from '@/services/live/use-pages';

import { StudioTimeNote } from '../booking/studio-time-note';
import { AnsweredRequestCard, WaitingRequestCard } from './requests/request-cards';
import {
  useAnsweredRequests,
  useSessionsLeftOf,
  useWaitingRequests,
} from './requests/use-requests';

function RequestList({
  pages,
  empty,
  children,
}: PropsWithChildren<{ pages: Pages<unknown>; empty: 'empty' | 'noneAnswered' }>): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'requests' });
  const { navigate } = useNavigation();
  const toSchedule = {
    label: t('seeSchedule'),
    onPress: () => navigate('Tabs', { screen: 'Schedule' }, { pop: true }),
  };
  return (
    <Loaded live={pages} skeleton={[132, 132]}>
      {(requests) =>
        requests.length === 0 && !pages.hasMore ? (
          <EmptyState
            icon={mdiInbox}
            title={t(empty)}
            hint={t(`${empty}Hint`)}
            action={toSchedule}
          />
        ) : (
          <>
            <StudioTimeNote />
            {children}
            <ShowMore pages={pages} />
          </>
        )
      }
    </Loaded>
  );
}

function Answered(): ReactElement {
  const answered = useAnsweredRequests();
  return (
    <RequestList pages={answered} empty="noneAnswered">
      {answered.data?.map((request) => (
        <AnsweredRequestCard key={request.id} request={request} />
      ))}
    </RequestList>
  );
}

export function RequestsScreen(): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const [view, setView] = useState<'waiting' | 'answered'>('waiting');
  const waiting = useWaitingRequests();
  const sessionsLeft = useSessionsLeftOf(waiting.data);
  const count = waiting.data?.length;
  return (
    <Screen
      title={t('common:tabs.Requests')}
      subtitle={
        count ? t('requests.summary', { number: waiting.hasMore ? `${count}+` : count }) : undefined
      }
      pinned={
        <Segmented
          value={view}
          onChange={setView}
          options={(['waiting', 'answered'] as const).map((value) => ({
            value,
            label: t(`requests.${value}`),
          }))}
        />
      }
    >
      {view === 'answered' ? (
        <Answered />
      ) : (
        <RequestList pages={waiting} empty="empty">
          {waiting.data?.map((request) => (
            <WaitingRequestCard
              key={request.id}
              request={request}
              sessionsLeft={sessionsLeft[request.memberId]}
            />
          ))}
        </RequestList>
      )}
    </Screen>
  );
}
