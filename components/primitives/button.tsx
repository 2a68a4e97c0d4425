import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/constants/tokens';

import { usePalette } from '../theme';
import { Icon, type IconPath } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { surface: 'bg-brand', ink: 'on-brand' },
  soft: { surface: 'bg-brand-tint', ink: 'brand' },
  danger: { surface: 'bg-danger-tint', ink: 'danger' },
  outline: { surface: 'border border-line bg-card', ink: 'ink' },
  link: { surface: '', ink: 'brand' },
  onHero: { surface: 'bg-on-hero', ink: 'hero-from' },
} satisfies Record<string, { surface: string; ink: ColorName }>;

export interface ButtonProps {
  label: string;
  /** A fuller name for screen readers, where several buttons share one label. */
  spokenLabel?: string;
  onPress: () => unknown;
  variant?: keyof typeof VARIANTS;
  compact?: boolean;
  icon?: IconPath;
  trailingIcon?: IconPath;
  busy?: boolean;
  disabled?: boolean;
  className?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, trailingIcon, busy = false, disabled = false, className = '' } = props;
  const { surface, ink } = VARIANTS[props.variant ?? 'primary'];
  const size = props.compact ? 'min-h-11 px-3.5' : 'min-h-[52px] px-4';
  const palette = usePalette();
  return (
    <Touchable
      label={props.spokenLabel ?? label}
      onPress={() => props.onPress()}
      disabled={disabled || busy}
      aria-busy={busy}
      className={`flex-row items-center justify-center gap-2 rounded-full py-1 ${size} ${surface} ${disabled ? 'opacity-50' : ''} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={palette[ink]} />
      ) : (
        icon && <Icon icon={icon} size={20} color={ink} />
      )}
      <Text variant="strong" color={ink} className="shrink text-center">
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={20} color={ink} />}
    </Touchable>
  );
}
