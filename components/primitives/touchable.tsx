import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'children'> {
  /** What a screen reader says. Required, so that nothing tappable goes unnamed. */
  label: string;
  children?: ReactNode;
}

export function Touchable({ label, className = '', ...props }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      {...props}
      className={`active:opacity-70 ${className}`}
    />
  );
}
