import type { ReactElement } from 'react';
import { type FieldValues, get, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from '@/components/forms/field';
import { Input, type InputProps } from '@/components/primitives/input';
import { useFormat } from '@/localization/use-format';

/** A member writes once, and reads the same words in either language. */
export function OwnTextField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & InputProps,
): ReactElement {
  const format = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: props.control, name: props.name });
  return (
    <Field label={props.label} error={error?.message ?? get(error, `${format.language}.message`)}>
      <Input
        ref={ref}
        label={props.label}
        multiline={props.multiline}
        value={format.content<string>(value)}
        invalid={invalid}
        onChangeText={(typed) => onChange({ tr: typed, en: typed })}
      />
    </Field>
  );
}
