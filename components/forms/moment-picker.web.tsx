import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PALETTES } from '@/constants/tokens';

import { MomentFace } from './moment-face';
import type { MomentPickerProps } from './moment-picker-props';
import { capsule } from '../primitives/input';
import { usePalette } from '../theme';

/** A browser writes dates in its own language, so its field shows only while it has the focus. */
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
    <View>
      <View aria-hidden className={capsule({ invalid })}>
        <MomentFace mode={mode} value={value} />
      </View>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={invalid}
        value={value}
        min={min}
        max={max ?? (mode === 'date' ? '9999-12-31' : undefined)}
        onClick={(event) => event.currentTarget.showPicker()}
        onChange={(event) => onChange(event.target.value)}
        className={`${capsule({ invalid, focused: true })} absolute inset-0 h-full w-full min-w-0 cursor-pointer font-medium text-input text-ink opacity-0 outline-none focus-within:opacity-100`}
        style={{ colorScheme: palette === PALETTES.dark ? 'dark' : 'light' }}
      />
    </View>
  );
}
