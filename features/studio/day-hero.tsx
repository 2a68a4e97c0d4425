import { mdiArrowRight, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/patterns/hero';
import { Button } from '@/components/primitives/button';
import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { ClassSession } from '@/domain/booking/records';

/** Today's classes at a glance: one bar for each, filled as far as its seats are. */
export function DayHero({ classes }: { classes: ClassSession[] }): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();

  if (classes.length === 0) {
    return (
      <Hero>
        <Text variant="figure" color="on-hero">
          {t('today.noClasses')}
        </Text>
        <Button
          variant="onHero"
          icon={mdiPlus}
          label={t('today.addClass')}
          onPress={() => navigate('ClassEditor')}
        />
      </Hero>
    );
  }

  const headline = t('today.classes', { count: classes.length });
  const seats = t('today.seats', {
    taken: sumBy(classes, 'seatsTaken'),
    count: sumBy(classes, 'capacity'),
  });
  return (
    <Touchable
      label={`${headline}, ${seats}`}
      onPress={() => navigate('Tabs', { screen: 'Schedule' })}
    >
      <Hero>
        <View className="flex-row gap-3">
          <View className="flex-1">
            <Text variant="title" color="on-hero">
              {headline}
            </Text>
            <Text color="on-hero">{seats}</Text>
          </View>
          <Icon icon={mdiArrowRight} color="on-hero" />
        </View>
        <View className="flex-row gap-1.5">
          {classes.map(({ id, seatsTaken, capacity }) => (
            <View key={id} className="h-2 flex-1 overflow-hidden rounded-full bg-hero-shade">
              <View
                className="h-full rounded-full bg-on-hero"
                style={{ width: `${(100 * seatsTaken) / capacity}%` }}
              />
            </View>
          ))}
        </View>
      </Hero>
    </Touchable>
  );
}
