import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../primitives/text';

export function Section({
  title,
  trailing,
  children,
}: PropsWithChildren<{ title: string; trailing?: ReactNode }>): ReactElement {
  return (
    <View className="gap-2.5 pt-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="heading" role="heading" className="shrink">
          {title}
        </Text>
        {trailing}
      </View>
      {children}
    </View>
  );
}
