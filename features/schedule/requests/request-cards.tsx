import { mdiMessageReplyTextOutline } from '@mdi/js';
import compact from 'lodash/compact';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { showToast } from '@/components/overlays/toast';
import { Notice } from '@/components/patterns/notice';
import { Badge } from '@/components/primitives/badge';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import type { AppointmentRequest, ClassSession } from '@/domain/booking/records';
import { seatsLeft } from '@/domain/booking/states';
import { useRecord } from '@/services/live/use-live';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { useClassWords } from '../../booking/use-class-words';
import { MemberLine, SessionsLeftBadge } from '../member-line';

function useSummary(request: AppointmentRequest, session?: ClassSession | null): string {
  const { t } = useTranslation(['schedule', 'booking']);
  const words = useClassWords();
  const isOwn = useProfile().id === request.instructorId;
  const seats = session
    ? `, ${t('seats', { taken: session.seatsTaken, capacity: session.capacity })}`
    : '';
  const place =
    session &&
    session.line.length > seatsLeft(session) &&
    t('booking:inLine', { place: session.line.indexOf(request.id) + 1 });
  const lines = [
    words.when(request.preferredStart),
    words.title(request) + seats,
    compact([place, !isOwn && request.instructorName]).join(' · '),
  ];
  return compact(lines).join('\n');
}

export function WaitingRequestCard({
  request,
  sessionsLeft,
}: {
  request: AppointmentRequest;
  sessionsLeft: number | undefined;
}): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'requests' });
  const { id: requestId, memberName: name } = request;
  const summary = useSummary(request, useRecord('classSessions', request.classId).data);
  const [declining, setDeclining] = useState(false);
  const approve = useAction(async () => {
    await callServer('approveRequest', { requestId });
    showToast(t('approved', { name }));
  }, 'inPlace');

  return (
    <Card role="group" aria-label={name} className="gap-3">
      <MemberLine name={name} about={summary}>
        <SessionsLeftBadge count={sessionsLeft} />
      </MemberLine>
      {request.note ? (
        <View className="rounded-xl bg-muted-tint px-3 py-2.5">
          <Text variant="caption">{request.note}</Text>
        </View>
      ) : null}
      <Notice tone="danger" message={approve.error} />
      <View className="flex-row gap-2.5">
        <Button
          compact
          variant="danger"
          className="flex-1"
          label={t('decline')}
          onPress={() => setDeclining(true)}
        />
        <Button
          compact
          className="flex-1"
          label={t('approve')}
          busy={approve.busy}
          onPress={approve.run}
        />
      </View>
      {declining && (
        <ReasonSheet
          title={t('declineTitle')}
          message={t('declineMessage', { name })}
          label={t('reason')}
          button={{ label: t('declineTitle'), variant: 'danger' }}
          onSubmit={(reason) => callServer('declineRequest', { requestId, reason })}
          onClose={() => setDeclining(false)}
        />
      )}
    </Card>
  );
}

export function AnsweredRequestCard({ request }: { request: AppointmentRequest }): ReactElement {
  return (
    <Card className="gap-3">
      <MemberLine name={request.memberName} about={useSummary(request)}>
        <Badge {...useClassWords().requestBadge(request)} />
      </MemberLine>
      <Notice icon={mdiMessageReplyTextOutline} message={request.reason ?? undefined} />
    </Card>
  );
}
