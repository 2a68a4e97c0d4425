import {
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useImperativeHandle,
  useRef,
} from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { useReveal } from '../patterns/scroll-area';
import { Text } from '../primitives/text';
import { useScreenReaderAnnouncement } from '../use-screen-reader-announcement';

export interface BoundFieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
  className?: string;
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  className?: string;
  /** A controller's `field.ref`: a blocked form then scrolls here, though nothing takes focus. */
  ref?: Ref<{ focus: () => void }>;
}

/** A label above a control, and its hint or its error below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  ref,
  children,
}: PropsWithChildren<FieldProps>): ReactElement {
  const view = useRef<View>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => ({ focus: () => reveal(view.current) }));
  useScreenReaderAnnouncement(error && label ? `${label}: ${error}` : error);

  const note = error ?? hint;
  return (
    <View ref={view} collapsable={false} className={`gap-1.5 ${className}`}>
      {label ? (
        <Text variant="label" color={error ? 'danger' : 'ink'}>
          {label}
        </Text>
      ) : null}
      {children}
      {note ? (
        <Text
          variant="caption"
          color={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {note}
        </Text>
      ) : null}
    </View>
  );
}
