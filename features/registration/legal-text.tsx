import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/primitives/text';
import { sectionsOf } from '@/domain/account/sections';

export function LegalText({ body }: { body: string }): ReactElement {
  return (
    <View className="gap-3.5">
      {sectionsOf(body).map(({ heading, text }, index) => (
        <View key={index} className="gap-0.5">
          {heading ? (
            <Text variant="strong" role="heading">
              {heading}
            </Text>
          ) : null}
          <Text color="muted">{text}</Text>
        </View>
      ))}
    </View>
  );
}
