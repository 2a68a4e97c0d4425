import type { CalendarDate } from '@/domain/time/calendar-date';

export interface MomentPickerProps {
  label: string;
  /** A `date` is `YYYY-MM-DD`, a `time` is `HH:mm`; nothing picked is empty. */
  mode: 'date' | 'time';
  value: string;
  onChange: (value: string) => void;
  invalid?: boolean;
  min?: CalendarDate;
  max?: CalendarDate;
}
