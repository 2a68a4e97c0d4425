import type { ReactElement } from 'react';
import { View } from 'react-native';

import { WeekPager } from '@/components/patterns/week-pager';
import { WeekStrip } from '@/components/patterns/week-strip';
import { addDays, type CalendarDate, mondayOf } from '@/domain/time/calendar-date';

interface DayPickerProps {
  date: CalendarDate;
  today: CalendarDate;
  onChange: (date: CalendarDate) => void;
}

/** Any day up to today. Turning the week lands on its latest day. */
export function DayPicker({ date, today, onChange }: DayPickerProps): ReactElement {
  return (
    <View className="pt-1">
      <WeekPager
        week={date}
        today={today}
        last={today}
        onChange={(monday) => onChange(monday === mondayOf(today) ? today : addDays(monday, 6))}
      >
        <WeekStrip
          week={date}
          selected={date}
          today={today}
          isDisabled={(day) => day > today}
          onSelect={onChange}
        />
      </WeekPager>
    </View>
  );
}
