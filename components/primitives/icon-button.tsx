import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ColorName, Tone } from '@/constants/tokens';

import { Icon, IconDisc, type IconPath } from './icon';
import { Touchable } from './touchable';

interface IconButtonProps {
  icon: IconPath;
  label: string;
  onPress: () => unknown;
  color?: ColorName;
  /** A tinted disc in place of the bordered one. */
  tone?: Tone;
  /** No disc at all. */
  plain?: boolean;
  /** A dot that says something is new. */
  marked?: boolean;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  tone,
  plain,
  marked,
  disabled,
}: IconButtonProps): ReactElement {
  const surface = plain || tone ? '' : 'border border-line bg-card';
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full ${surface} ${disabled ? 'opacity-40' : ''}`}
    >
      {tone ? <IconDisc icon={icon} tone={tone} /> : <Icon icon={icon} color={color} />}
      {marked && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-card bg-clay" />
      )}
    </Touchable>
  );
}
