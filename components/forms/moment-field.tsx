import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { type BoundFieldProps, Field } from './field';
import { MomentPicker } from './moment-picker';
import type { MomentPickerProps } from './moment-picker-props';

/** A picked date or time of day. A `bare` one keeps its label for screen readers alone. */
export function MomentField<Values extends FieldValues>(
  props: BoundFieldProps<Values> &
    Pick<MomentPickerProps, 'mode' | 'min' | 'max'> & { bare?: boolean },
): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController(props);
  return (
    <Field
      ref={ref}
      label={props.bare ? undefined : props.label}
      hint={props.hint}
      error={error?.message}
      className={props.className}
    >
      <MomentPicker {...props} value={value ?? ''} onChange={onChange} invalid={invalid} />
    </Field>
  );
}
