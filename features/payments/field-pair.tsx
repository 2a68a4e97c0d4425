import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { useCramped } from '@/components/patterns/screen';

/** Two fields side by side, or one above the other where a date would not fit in half a row. */
export function FieldPair({ children }: PropsWithChildren): ReactElement {
  const cramped = useCramped();
  return (
    <View className={cramped ? 'gap-3' : 'flex-row gap-3'}>
      {Children.map(children, (field) => (
        <View className={cramped ? '' : 'flex-1'}>{field}</View>
      ))}
    </View>
  );
}
