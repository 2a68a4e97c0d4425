import { mdiMessageReplyTextOutline, mdiSendClockOutline } from '@mdi/js';
import unionBy from 'lodash/unionBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { ShowMore } from '@/components/patterns/show-more';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import type { AppointmentRequest } from '@/domain/booking/records';
import { requestState } from '@/domain/booking/states';
import { useNow } from '@/services/clock';
import { useRecord } from '@/services/live/use-live';
import { usePages } from '@/services/live/use-pages';
import { useProfile } from '@/services/session/profile';

import { StudioTimeNote } from './studio-time-note';
import { usePendingRequests } from './use-bookings';
import { useClassWords } from './use-class-words';
import { WithdrawButton } from './withdraw-button';

const PAGE_SIZE = 10;

function RequestCard({ request }: { request: AppointmentRequest }): ReactElement {
  const words = useClassWords();
  const pending = requestState(request, useNow()) === 'pending';
  const session = useRecord('classSessions', pending ? request.classId : null).data;
  return (
    <Card className="gap-3">
      <View className="flex-row items-start gap-3">
        <View className="flex-1">
          <Text variant="strong">{words.when(request.preferredStart)}</Text>
          <Text variant="caption" color="muted">
            {words.title(request)} · {request.instructorName}
          </Text>
        </View>
        <Badge {...words.requestBadge(request, session)} />
      </View>
      {request.note ? <Text variant="caption">“{request.note}”</Text> : null}
      <Notice icon={mdiMessageReplyTextOutline} message={request.reason ?? undefined} />
      {pending && <WithdrawButton compact request={request} />}
    </Card>
  );
}

export function MyRequests(): ReactElement {
  const { t } = useTranslation('booking');
  const waiting = usePendingRequests().data;
  const requests = usePages('appointmentRequests', {
    where: [['memberId', '==', useProfile().id]],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  return (
    <Loaded live={requests}>
      {(newest) =>
        newest.length === 0 ? (
          <EmptyState
            icon={mdiSendClockOutline}
            title={t('requests.empty')}
            hint={t('requests.emptyHint')}
          />
        ) : (
          <>
            <StudioTimeNote />
            {unionBy(waiting, newest, 'id').map((request) => (
              <RequestCard key={request.id} request={request} />
            ))}
            <ShowMore pages={requests} />
          </>
        )
      }
    </Loaded>
  );
}
