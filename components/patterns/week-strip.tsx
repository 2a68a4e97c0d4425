import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type CalendarDate, weekOf } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';

import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

interface WeekStripProps {
  /** Any day of the week to show. */
  week: CalendarDate;
  /** A list where any number of days can be picked. */
  selected: CalendarDate | CalendarDate[] | undefined;
  today: CalendarDate;
  /** Days that get a dot. */
  busyDates?: readonly CalendarDate[];
  isDisabled?: (date: CalendarDate) => boolean;
  onSelect: (date: CalendarDate) => void;
}

export function WeekStrip({
  week,
  selected,
  today,
  busyDates = [],
  isDisabled,
  onSelect,
}: WeekStripProps): ReactElement {
  const format = useFormat();
  const multiple = Array.isArray(selected);
  return (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={format.week(week)}
      className="flex-row rounded-[36px] border border-line bg-card p-1.5"
    >
      {weekOf(week).map((date) => {
        const isSelected = multiple ? selected.includes(date) : date === selected;
        const disabled = isDisabled?.(date) ?? false;
        const color = isSelected ? 'on-brand' : date === today ? 'brand' : 'ink';
        const dot = isSelected ? 'bg-on-brand' : 'bg-brand';
        return (
          <Touchable
            key={date}
            label={format.date(date, 'weekdayDayMonth')}
            role={multiple ? 'checkbox' : 'radio'}
            aria-checked={isSelected}
            disabled={disabled}
            onPress={() => onSelect(date)}
            className={`flex-1 items-center rounded-full pb-1.5 pt-2 ${isSelected ? 'bg-brand' : ''} ${disabled ? 'opacity-40' : ''}`}
          >
            <Text
              variant="micro"
              color={color === 'ink' ? 'muted' : color}
              maxFontSizeMultiplier={1.2}
            >
              {format.date(date, 'weekdayShort')}
            </Text>
            <Text variant="heading" color={color} maxFontSizeMultiplier={1.2}>
              {format.date(date, 'day')}
            </Text>
            <View
              className={`h-[5px] w-[5px] rounded-full ${busyDates.includes(date) ? dot : ''}`}
            />
          </Touchable>
        );
      })}
    </View>
  );
}
