import { mdiArrowRight, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero, HeroTag } from '@/components/patterns/hero';
import { Button } from '@/components/primitives/button';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Booking } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';

import { RequestSheet } from '../booking/request/request-sheet';
import { usePendingRequests } from '../booking/use-bookings';
import { useClassWords } from '../booking/use-class-words';

function NextClass({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigation();
  const format = useFormat();
  const words = useClassWords();
  const now = useNow();
  const tag =
    booking.startsAt <= now
      ? t('underWay')
      : t('nextClass', { when: format.relative(booking.startsAt, now) });
  const about = [
    words.when(booking.startsAt),
    t('common:minutes', { count: booking.durationMin }),
    booking.instructorName,
  ].join(' · ');
  return (
    <Touchable
      label={`${tag}, ${words.title(booking)}, ${about}`}
      onPress={() => navigate('ClassDetail', { classId: booking.classId })}
    >
      <View className="mb-3.5 flex-row items-center justify-between gap-2">
        <HeroTag label={tag} />
        <Icon icon={mdiArrowRight} color="on-hero" />
      </View>
      <Text variant="title" color="on-hero" numberOfLines={2}>
        {words.title(booking)}
      </Text>
      <Text color="on-hero">{about}</Text>
    </Touchable>
  );
}

function NothingBooked(): ReactElement {
  const { t } = useTranslation('home');
  const words = useClassWords();
  const [waiting] = usePendingRequests(2).data ?? [];
  return (
    <View className="pt-3">
      <Text variant="title" color="on-hero">
        {t('noClass')}
      </Text>
      <Text color="on-hero">
        {waiting
          ? t('waitingHint', { when: words.onWeekday(waiting.preferredStart) })
          : t('noClassHint')}
      </Text>
    </View>
  );
}

export function NextClassCard({ bookings }: { bookings: Booking[] }): ReactElement {
  const { t } = useTranslation('booking');
  const now = useNow();
  const [requesting, setRequesting] = useState(false);
  const next = bookings.find((booking) => endOf(booking) > now);
  return (
    <Hero>
      {next ? <NextClass booking={next} /> : <NothingBooked />}
      <Button
        compact
        variant="onHero"
        icon={mdiPlus}
        label={t('request.open')}
        onPress={() => setRequesting(true)}
      />
      {requesting && <RequestSheet onClose={() => setRequesting(false)} />}
    </Hero>
  );
}
