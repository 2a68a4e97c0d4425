import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

/** Slides and fades its children in, unless the user has asked for less motion. */
export function Rise({
  distance,
  style,
  children,
}: PropsWithChildren<{ distance: number; style?: ViewStyle }>): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: reduced ? 0 : 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
