import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform, type ViewStyle } from 'react-native';

/** Fades `children` in while sliding them up by `distance`, unless reduced motion is enabled. */
export function SlideInView({
  distance,
  style,
  children,
}: PropsWithChildren<{ distance: number; style?: ViewStyle }>): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduceMotionEnabled) => {
      // The native driver throws when its view is no longer mounted.
      if (!isMounted) return;
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduceMotionEnabled ? 0 : 200,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start();
    });
    return () => {
      isMounted = false;
    };
  }, [progress]);

  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [distance, 0] });
  return (
    <Animated.View style={[style, { opacity: progress, transform: [{ translateY }] }]}>
      {children}
    </Animated.View>
  );
}
