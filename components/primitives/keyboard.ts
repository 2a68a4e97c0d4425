import type { ScrollViewProps } from 'react-native';

export { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

/** For every vertical scroll view: a tap reaches its button, and a drag closes the keyboard. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
} satisfies ScrollViewProps;
