import { type PropsWithChildren, type ReactElement, useEffect, useEffectEvent, useId } from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { Portal } from 'react-native-portalize';

import { onBackKey } from './back-key';
import { useOverlays } from './overlay-stack';
import { KeyboardAvoidingView } from '../primitives/keyboard';

/** Keeps the keyboard focus and screen readers out of whatever an overlay covers. */
export function Coverable({
  covered,
  children,
}: PropsWithChildren<{ covered: boolean }>): ReactElement {
  return (
    <View className="flex-1" aria-hidden={covered} {...{ inert: covered }}>
      {children}
    </View>
  );
}

interface OverlayProps {
  place: 'flex-end' | 'center';
  /** The user tapped outside or pressed Back. */
  onDismiss: () => void;
  /** The screen underneath has gone. */
  onClose: () => void;
}

export function Overlay({
  place,
  onDismiss,
  onClose,
  children,
}: PropsWithChildren<OverlayProps>): ReactElement {
  const id = useId();
  const onTop = useOverlays(({ open }) => open.at(-1)?.id === id);
  const covered = useOverlays(({ open }) => open.slice(0, -1).some((overlay) => overlay.id === id));
  const close = useEffectEvent(onClose);
  const dismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    Keyboard.dismiss();
    useOverlays.setState(({ open }) => ({ open: [...open, { id, close: () => close() }] }));
    return () =>
      useOverlays.setState(({ open }) => ({ open: open.filter((overlay) => overlay.id !== id) }));
  }, [id]);
  useEffect(() => (onTop ? onBackKey(() => dismiss()) : undefined), [onTop]);

  return (
    <Portal>
      <Coverable covered={covered}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: place }}
        >
          {children}
        </KeyboardAvoidingView>
      </Coverable>
    </Portal>
  );
}
