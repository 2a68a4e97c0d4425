import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';

import { type BoundFieldProps, Field } from './field';
import { Chip } from '../primitives/chip';
import type { Option } from '../primitives/option';

interface ChoiceFieldProps {
  options: readonly Option<string | number | boolean | null>[];
  /** The value is then an array. */
  multiple?: boolean;
}

export function ChoiceField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & ChoiceFieldProps,
): ReactElement {
  const { label, multiple = false } = props;
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController(props);
  const chosen: unknown[] = multiple ? value : [value];
  return (
    <Field
      ref={ref}
      label={label}
      hint={props.hint}
      error={error?.message}
      className={props.className}
    >
      <View
        role={multiple ? 'group' : 'radiogroup'}
        aria-label={label}
        className="flex-row flex-wrap gap-2"
      >
        {props.options.map((option) => (
          <Chip
            key={String(option.value)}
            role={multiple ? 'checkbox' : 'radio'}
            label={option.label}
            selected={chosen.includes(option.value)}
            onPress={() => onChange(multiple ? xor(chosen, [option.value]) : option.value)}
          />
        ))}
      </View>
    </Field>
  );
}
