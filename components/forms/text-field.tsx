import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from './field';
import { Input, type InputProps } from '../primitives/input';

export function TextField<Values extends FieldValues>({
  control,
  name,
  hint,
  className,
  ...input
}: BoundFieldProps<Values> & InputProps): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController({ control, name });
  return (
    <Field label={input.label} hint={hint} error={error?.message} className={className}>
      <Input
        {...input}
        ref={ref}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={invalid}
      />
    </Field>
  );
}
