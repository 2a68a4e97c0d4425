import type { ScrollViewProps } from 'react-native';

// A browser makes room for the keyboard by itself.
export { Fragment as KeyboardProvider } from 'react';
export { KeyboardAvoidingView } from 'react-native';

/** Omits `keyboardDismissMode`, which on web also blurs the input on a programmatic scroll. */
export const KEYBOARD_SCROLL_PROPS = {
  keyboardShouldPersistTaps: 'handled',
} satisfies ScrollViewProps;
