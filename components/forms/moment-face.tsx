import { mdiCalendarBlankOutline, mdiClockOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormat } from '@/localization/use-format';

import type { MomentPickerProps } from './moment-picker-props';
import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';

type Moment = Pick<MomentPickerProps, 'mode' | 'value'>;

export function useMomentText({ mode, value }: Moment): string {
  const { t } = useTranslation();
  const format = useFormat();
  if (!value) return t('choose');
  return mode === 'date' ? format.date(value, 'short') : value;
}

/** What a closed picker shows. */
export function MomentFace(moment: Moment): ReactElement {
  const icon = moment.mode === 'date' ? mdiCalendarBlankOutline : mdiClockOutline;
  return (
    <>
      <Text color={moment.value ? 'ink' : 'muted'} className="flex-1">
        {useMomentText(moment)}
      </Text>
      <Icon icon={icon} size={20} color="muted" />
    </>
  );
}
