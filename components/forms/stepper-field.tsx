import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { type BoundFieldProps, Field } from './field';
import { Stepper, type StepperProps } from '../primitives/stepper';
import { Text } from '../primitives/text';

export function StepperField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & Omit<StepperProps, 'value' | 'onChange'>,
): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(props);
  return (
    <Field ref={ref} hint={props.hint} error={error?.message} className={props.className}>
      <View className="flex-row items-center gap-3">
        <Text variant="label" className="flex-1">
          {props.label}
        </Text>
        <Stepper {...props} value={value} onChange={onChange} />
      </View>
    </Field>
  );
}
