import {
  mdiCheckboxBlankCircleOutline,
  mdiCheckboxBlankOutline,
  mdiCheckboxMarked,
  mdiCheckCircle,
} from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const MARKS = {
  round: { on: mdiCheckCircle, off: mdiCheckboxBlankCircleOutline },
  square: { on: mdiCheckboxMarked, off: mdiCheckboxBlankOutline },
};

interface CheckRowProps {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
  role?: 'checkbox' | 'radio';
  mark?: keyof typeof MARKS;
  disabled?: boolean;
}

/** A tick and its text. Children, if any, are shown in place of the label. */
export function CheckRow(props: PropsWithChildren<CheckRowProps>): ReactElement {
  const { label, checked, role = 'checkbox', mark = role === 'radio' ? 'round' : 'square' } = props;
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={checked}
      disabled={props.disabled}
      onPress={() => props.onChange(!checked)}
      className="min-h-11 flex-row items-center gap-3 py-2.5"
    >
      <Icon
        icon={MARKS[mark][checked ? 'on' : 'off']}
        size={24}
        color={checked ? 'brand' : 'muted'}
      />
      <View className="flex-1">{props.children ?? <Text>{label}</Text>}</View>
    </Touchable>
  );
}
