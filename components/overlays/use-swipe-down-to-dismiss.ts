import { useRef, useState } from 'react';
import { Animated, type GestureResponderEvent, Platform, type ViewProps } from 'react-native';

const MIN_DISMISS_DISTANCE = 80;
const RESET_DURATION_MS = 150;

interface SwipeDownToDismiss {
  /** Props for the view that the user drags. */
  responderProps: ViewProps;
  /** The current drag distance, for the view that follows the finger. */
  translateY: Animated.Value;
}

/** Uses the responder system, because the sign-in screen's bundle has no gesture handler library. */
export function useSwipeDownToDismiss(onDismiss: () => unknown): SwipeDownToDismiss {
  const [translateY] = useState(() => new Animated.Value(0));
  const startY = useRef(0);

  const getDragDistance = (event: GestureResponderEvent): number =>
    Math.max(0, event.nativeEvent.pageY - startY.current);

  const resetPosition = (): void =>
    Animated.timing(translateY, {
      toValue: 0,
      duration: RESET_DURATION_MS,
      useNativeDriver: Platform.OS !== 'web',
    }).start();

  const responderProps: ViewProps = {
    onStartShouldSetResponder: () => true,
    onResponderGrant: (event) => {
      startY.current = event.nativeEvent.pageY;
    },
    onResponderMove: (event) => translateY.setValue(getDragDistance(event)),
    onResponderRelease: (event) => {
      // Reset in every case: `onDismiss` may ask for confirmation and leave the view mounted.
      resetPosition();
      if (getDragDistance(event) >= MIN_DISMISS_DISTANCE) onDismiss();
    },
    onResponderTerminate: resetPosition,
  };
  return { responderProps, translateY };
}
