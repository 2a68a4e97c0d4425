import type { ReactElement } from 'react';

import { Text } from './text';
import { Touchable } from './touchable';

const SELECTED = { brand: 'border-brand bg-brand', danger: 'border-danger bg-danger' };

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  /** `radio` where one of a group is picked, `checkbox` where any number are. */
  role?: 'radio' | 'checkbox';
  tone?: keyof typeof SELECTED;
  className?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  role = 'radio',
  tone = 'brand',
  className = '',
}: ChipProps): ReactElement {
  const surface = selected ? SELECTED[tone] : 'border-line bg-card';
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={selected}
      onPress={onPress}
      className={`min-h-11 min-w-11 max-w-full items-center justify-center rounded-full border px-4 py-1 ${surface} ${className}`}
    >
      <Text
        variant="label"
        color={selected ? 'on-brand' : 'ink'}
        numberOfLines={2}
        className="text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
