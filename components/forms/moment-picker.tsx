import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { localDate, localNoon } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';

import { Sheet } from '../overlays/sheet';
import { Button } from '../primitives/button';
import { capsule } from '../primitives/input';
import { Touchable } from '../primitives/touchable';
import { usePalette } from '../theme';
import { MomentFace, useMomentText } from './moment-face';
import type { MomentPickerProps } from './moment-picker-props';

/** The pickers deal in Dates on the phone's clock; only their date or their time is meant. */
const MODES = {
  date: { toDate: localNoon, fromDate: localDate },
  time: {
    toDate: (time: string): Date => new Date(`${localDate(new Date())}T${time}:00`),
    fromDate: (picked: Date): string => picked.toTimeString().slice(0, 5),
  },
};

/** Android's own dialog, or the iOS wheel in a sheet. */
export function MomentPicker({
  label,
  mode,
  value,
  onChange,
  invalid,
  min,
  max,
}: MomentPickerProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const palette = usePalette();
  const [turning, setTurning] = useState<Date>();
  const { toDate, fromDate } = MODES[mode];
  const range = {
    mode,
    minimumDate: min ? localNoon(min) : undefined,
    maximumDate: max ? localNoon(max) : undefined,
  };
  const shown = useMomentText({ mode, value });

  const open = (): void => {
    const start = value ? toDate(value) : (range.maximumDate ?? range.minimumDate ?? new Date());
    if (Platform.OS === 'ios') return setTurning(start);
    DateTimePickerAndroid.open({
      ...range,
      value: start,
      is24Hour: true,
      onValueChange: (_event, picked) => onChange(fromDate(picked)),
    });
  };
  const accept = (picked: Date): void => {
    onChange(fromDate(picked));
    setTurning(undefined);
  };

  return (
    <>
      <Touchable label={`${label}: ${shown}`} onPress={open} className={capsule({ invalid })}>
        <MomentFace mode={mode} value={value} />
      </Touchable>
      {turning && (
        <Sheet
          title={label}
          onClose={() => setTurning(undefined)}
          footer={<Button label={t('done')} onPress={() => accept(turning)} />}
        >
          <View className="items-center">
            <DateTimePicker
              {...range}
              value={turning}
              display="spinner"
              locale={format.language === 'tr' ? 'tr-TR' : 'en-GB'}
              textColor={palette.ink}
              onValueChange={(_event, picked) => setTurning(picked)}
            />
          </View>
        </Sheet>
      )}
    </>
  );
}
