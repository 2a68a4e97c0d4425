import { mdiBeach, mdiClose } from '@mdi/js';
import xor from 'lodash/xor';
import { type ReactElement, useState } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import { Row, RowGroup } from '@/components/patterns/rows';
import { WeekPager } from '@/components/patterns/week-pager';
import { WeekStrip } from '@/components/patterns/week-strip';
import { IconButton } from '@/components/primitives/icon-button';
import type { BookingInput } from '@/domain/booking/contracts';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

export function DaysOffField({
  control,
}: {
  control: Control<BookingInput<'setAvailability'>>;
}): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useStudioToday();
  const [week, setWeek] = useState(today);
  const {
    field: { value: daysOff, onChange },
    fieldState: { error },
  } = useController({ control, name: 'daysOff' });
  const toggle = (date: CalendarDate): void => onChange(xor(daysOff, [date]).sort());

  return (
    <Field error={error?.message} className="pt-1">
      <WeekPager week={week} today={today} first={today} onChange={setWeek}>
        <WeekStrip
          week={week}
          selected={daysOff}
          today={today}
          isDisabled={(date) => date < today}
          onSelect={toggle}
        />
        {daysOff.length > 0 && (
          <RowGroup>
            {daysOff.map((date) => {
              const title = format.date(date, 'weekdayDayMonth');
              const remove = (
                <IconButton
                  plain
                  color="muted"
                  icon={mdiClose}
                  label={`${t('remove')}: ${title}`}
                  onPress={() => toggle(date)}
                />
              );
              return (
                <Row key={date} icon={mdiBeach} tone="amber" title={title} trailing={remove} />
              );
            })}
          </RowGroup>
        )}
      </WeekPager>
    </Field>
  );
}
