import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Option } from './option';
import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-full bg-muted-tint px-1">
      {options.map((option) => {
        const selected = option.value === value;
        return (
          <Touchable
            key={option.value}
            label={option.label}
            role="tab"
            aria-selected={selected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 py-1"
          >
            <View
              className={`grow items-center justify-center rounded-full border px-1 ${selected ? 'border-line bg-card' : 'border-transparent'}`}
            >
              <Text variant="label" color={selected ? 'ink' : 'muted'} className="text-center">
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
