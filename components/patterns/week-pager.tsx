import { mdiChevronLeft, mdiChevronRight, mdiUndoVariant } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { addDays, type CalendarDate, mondayOf } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';

import { Icon } from '../primitives/icon';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

const SWIPE_DISTANCE = 48;

interface WeekPagerProps {
  /** Any day of the week to show. */
  week: CalendarDate;
  today: CalendarDate;
  /** Gets the new week's Monday. */
  onChange: (monday: CalendarDate) => void;
  first?: CalendarDate;
  last?: CalendarDate;
}

/** The week's dates between two arrows. A sideways swipe on its children turns the week too. */
export function WeekPager({
  week,
  today,
  onChange,
  first,
  last,
  children,
}: PropsWithChildren<WeekPagerProps>): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const monday = mondayOf(week);
  const isThisWeek = monday === mondayOf(today);
  const canTurn = (weeks: number): boolean =>
    weeks < 0 ? !first || first < monday : !last || addDays(monday, 7) <= last;
  const turn = (weeks: number): void => {
    if (canTurn(weeks)) onChange(addDays(monday, 7 * weeks));
  };
  const swipe = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-20, 20])
    .failOffsetY([-16, 16])
    .onEnd(({ translationX }) => {
      if (Math.abs(translationX) >= SWIPE_DISTANCE) turn(-Math.sign(translationX));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y">
      <View collapsable={false} className="grow gap-3">
        <View className="-mx-3 -my-2 flex-row items-center">
          <IconButton
            plain
            icon={mdiChevronLeft}
            label={t('previousWeek')}
            disabled={!canTurn(-1)}
            onPress={() => turn(-1)}
          />
          <View className="flex-1 flex-row flex-wrap items-center justify-center">
            <Text variant="strong" aria-live="polite">
              {format.week(week)}
            </Text>
            {!isThisWeek && (
              <Touchable
                label={t('thisWeek')}
                onPress={() => onChange(mondayOf(today))}
                className="min-h-11 justify-center pl-2"
              >
                <View className="flex-row items-center gap-1 rounded-full bg-brand-tint px-2.5 py-1">
                  <Icon icon={mdiUndoVariant} size={14} color="brand" />
                  <Text variant="micro" color="brand">
                    {t('today')}
                  </Text>
                </View>
              </Touchable>
            )}
          </View>
          <IconButton
            plain
            icon={mdiChevronRight}
            label={t('nextWeek')}
            disabled={!canTurn(1)}
            onPress={() => turn(1)}
          />
        </View>
        {children}
      </View>
    </GestureDetector>
  );
}
