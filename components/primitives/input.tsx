import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '../theme';
import { LARGEST_TEXT_SCALE } from './text';

export interface InputProps extends TextInputProps {
  label: string;
  invalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

/** The look that typed and picked fields share. */
export function capsule({ invalid = false, focused = false, tall = false }): string {
  const border = invalid ? 'border-danger' : focused ? 'border-brand' : 'border-line';
  return `min-h-[52px] flex-row items-center gap-2 border bg-card px-4 ${tall ? 'rounded-card' : 'rounded-full'} ${border}`;
}

export function Input({
  label,
  invalid,
  leading,
  trailing,
  className = '',
  ...props
}: InputProps): ReactElement {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const palette = usePalette();
  return (
    <View className={capsule({ invalid, focused, tall: props.multiline })}>
      {leading}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        textAlignVertical={props.multiline ? 'top' : 'center'}
        // The number pads of iOS have no return key; this label adds a button that closes them.
        inputAccessoryViewButtonLabel={t('done')}
        {...props}
        onFocus={(event) => {
          setFocused(true);
          props.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          props.onBlur?.(event);
        }}
        className={`min-w-0 flex-1 py-3 font-medium text-input text-ink web:outline-none ${props.multiline ? 'min-h-24' : ''} ${className}`}
      />
      {trailing}
    </View>
  );
}
