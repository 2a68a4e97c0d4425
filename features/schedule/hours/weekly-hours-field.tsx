import { mdiClose, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MomentField } from '@/components/forms/moment-field';
import { RowGroup } from '@/components/patterns/rows';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import type { BookingInput } from '@/domain/booking/contracts';
import type { WorkingPeriod } from '@/domain/booking/records';
import { weekdayOf, weekOf } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

/** A day's first hours repeat the last ones entered; further hours start where its last ones end. */
function suggestPeriod(periods: WorkingPeriod[], weekday: number): WorkingPeriod {
  const sameDay = periods.filter((period) => period.weekday === weekday).at(-1);
  if (sameDay) return { weekday, from: sameDay.until, until: '21:00' };
  return { from: '09:00', until: '17:00', ...periods.at(-1), weekday };
}

export function WeeklyHoursField({
  control,
}: {
  control: Control<BookingInput<'setAvailability'>>;
}): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'hours' });
  const format = useFormat();
  const { fields, append, remove } = useFieldArray({ control, name: 'workingHours' });
  const periods = useWatch({ control, name: 'workingHours' });

  return (
    <RowGroup>
      {weekOf(useStudioToday()).map((date) => {
        const weekday = weekdayOf(date);
        const day = format.date(date, 'weekday');
        const rows = [...fields.entries()].filter(([, period]) => period.weekday === weekday);
        return (
          <View key={weekday} className="py-1">
            <View className="-mr-3 flex-row items-center gap-2">
              <Text variant="strong" className="flex-1">
                {day}
              </Text>
              {rows.length === 0 && (
                <Text variant="caption" color="muted">
                  {t('notWorking')}
                </Text>
              )}
              <IconButton
                plain
                color="brand"
                icon={mdiPlus}
                label={t('add', { day })}
                onPress={() => append(suggestPeriod(periods, weekday), { shouldFocus: false })}
              />
            </View>
            {rows.map(([index, { id }]) => (
              <View key={id} className="-mr-3 flex-row items-start gap-1.5 pb-2">
                <MomentField
                  bare
                  control={control}
                  name={`workingHours.${index}.from`}
                  mode="time"
                  label={t('from', { day })}
                  className="flex-1"
                />
                <MomentField
                  bare
                  control={control}
                  name={`workingHours.${index}.until`}
                  mode="time"
                  label={t('until', { day })}
                  className="flex-1"
                />
                <View className="-ml-1.5 mt-1">
                  <IconButton
                    plain
                    color="muted"
                    icon={mdiClose}
                    label={t('remove', { day })}
                    onPress={() => remove(index)}
                  />
                </View>
              </View>
            ))}
          </View>
        );
      })}
    </RowGroup>
  );
}
