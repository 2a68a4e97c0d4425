import type { ReactElement } from 'react';

import { PALETTES } from '@/constants/tokens';

import { capsule } from '../primitives/input';
import { usePalette } from '../theme';
import type { MomentPickerProps } from './moment-picker-props';

export function MomentPicker({
  label,
  mode,
  value,
  onChange,
  invalid,
  min,
  max,
}: MomentPickerProps): ReactElement {
  const palette = usePalette();
  return (
    <input
      type={mode}
      aria-label={label}
      aria-invalid={invalid}
      value={value}
      min={min}
      max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
      onChange={(event) => onChange(event.target.value)}
      className={`${capsule({ invalid })} w-full min-w-0 font-medium text-body text-ink outline-none focus:border-brand`}
      style={{ colorScheme: palette === PALETTES.dark ? 'dark' : 'light' }}
    />
  );
}
