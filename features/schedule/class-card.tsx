import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/primitives/badge';
import type { ClassSession } from '@/domain/booking/records';
import { seatsLeft } from '@/domain/booking/states';
import { useNow } from '@/services/clock';

import { AgendaCard } from '../booking/agenda-card';

/** A class as staff see it: how full it is, and who waits. By default a tap opens its roster. */
export function ClassCard({
  session,
  onPress,
}: {
  session: ClassSession;
  onPress?: () => void;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const { navigate } = useNavigation();
  const waiting = session.startsAt > useNow() ? session.line.length : 0;
  const badges: BadgeProps[] = [
    {
      label: t('seats', { taken: session.seatsTaken, capacity: session.capacity }),
      tone: seatsLeft(session) > 0 ? 'brand' : 'muted',
    },
  ];
  if (waiting > 0) badges.push({ label: t('waiting', { count: waiting }), tone: 'amber' });
  return (
    <AgendaCard
      facts={session}
      badges={badges}
      onPress={onPress ?? (() => navigate('Roster', { classId: session.id }))}
    />
  );
}
