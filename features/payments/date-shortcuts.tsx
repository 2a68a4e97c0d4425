import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import type { BoundFieldProps } from '@/components/forms/field';
import { ChipRow } from '@/components/patterns/chip-row';
import { Chip } from '@/components/primitives/chip';
import type { Option } from '@/components/primitives/option';
import type { CalendarDate } from '@/domain/time/calendar-date';

/** Usual values for a date field, which save a trip through its picker. */
export function DateShortcuts<Values extends FieldValues>({
  options,
  ...binding
}: Pick<BoundFieldProps<Values>, 'control' | 'name'> & {
  options: Option<CalendarDate>[];
}): ReactElement {
  const { field } = useController(binding);
  return (
    <ChipRow>
      {options.map(({ label, value }) => (
        <Chip
          key={label}
          label={label}
          selected={value === field.value}
          onPress={() => field.onChange(value)}
        />
      ))}
    </ChipRow>
  );
}
