import { LinearGradient } from 'expo-linear-gradient';
import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives/text';
import { usePalette } from '../theme';

export function HeroTag({ label }: { label: string }): ReactElement {
  return (
    <View className="shrink rounded-full bg-hero-shade px-2.5 py-1">
      <Text variant="micro" color="on-hero">
        {label}
      </Text>
    </View>
  );
}

/** The deep green feature card. Text on it takes the colour `on-hero`. */
export function Hero({ children }: PropsWithChildren): ReactElement {
  const palette = usePalette();
  return (
    <View className="gap-3.5 overflow-hidden rounded-3xl bg-hero-to p-[18px]">
      <View className="absolute inset-0 overflow-hidden">
        <LinearGradient
          colors={[palette['hero-from'], palette['hero-to']]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 1 }}
          style={StyleSheet.absoluteFill}
        />
        <View className="absolute -right-16 -top-28 h-60 w-60 rounded-full bg-hero-glow" />
        <View className="absolute -right-14 -top-20 h-40 w-40 rounded-full bg-hero-glow" />
      </View>
      {children}
    </View>
  );
}
