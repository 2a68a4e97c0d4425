import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { Hero } from '@/components/patterns/hero';
import { Text } from '@/components/primitives/text';
import { useFormat } from '@/localization/use-format';

export function MoneyHero({
  caption,
  amount,
  children,
}: PropsWithChildren<{ caption: string; amount: number }>): ReactElement {
  const format = useFormat();
  return (
    <Hero>
      <View>
        <Text color="on-hero">{caption}</Text>
        <Text variant="display" color="on-hero" numberOfLines={1} adjustsFontSizeToFit>
          {format.money(amount)}
        </Text>
      </View>
      {children}
    </Hero>
  );
}
