import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoidingView } from '../primitives/keyboard';

/** The pale ground with its two circles, clear of the notch, the home bar and the keyboard. */
export function Page({
  aboveTabBar = false,
  children,
}: PropsWithChildren<{ aboveTabBar?: boolean }>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View className="flex-1 bg-page">
      <View className="absolute inset-0 overflow-hidden">
        <View className="absolute -left-[110px] -top-[90px] h-[300px] w-[300px] rounded-full bg-brand-tint opacity-60" />
        <View className="absolute -bottom-[110px] -right-[150px] h-[340px] w-[340px] rounded-full bg-clay-tint opacity-60" />
      </View>
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <View
          className="flex-1"
          style={{ paddingTop: insets.top, paddingBottom: aboveTabBar ? 0 : insets.bottom }}
        >
          {children}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}
