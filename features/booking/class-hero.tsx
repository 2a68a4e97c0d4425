import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, HeroTag } from '@/components/patterns/hero';
import { Text } from '@/components/primitives/text';
import type { ClassSession } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { studioDate, studioTime } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';

import { StudioTimeNote } from './studio-time-note';
import { useClassWords } from './use-class-words';

export function ClassHero({ session }: { session: ClassSession }): ReactElement {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const words = useClassWords();
  const seats =
    session.status === 'cancelled'
      ? t('status.cancelled')
      : t('detail.seatsTaken', { taken: session.seatsTaken, capacity: session.capacity });
  return (
    <>
      <Hero>
        <View className="flex-row flex-wrap gap-2">
          <HeroTag label={t(`types.${session.type}`)} />
          <HeroTag label={seats} />
        </View>
        <View>
          <Text variant="title" color="on-hero">
            {words.title(session)}
          </Text>
          <Text color="on-hero">
            {format.date(studioDate(session.startsAt), 'weekdayDayMonth')} ·{' '}
            {studioTime(session.startsAt)}–{studioTime(endOf(session))}
          </Text>
          <Text color="on-hero">{session.instructorName}</Text>
        </View>
      </Hero>
      <StudioTimeNote />
    </>
  );
}
