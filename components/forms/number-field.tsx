import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { parseNumber } from '@/domain/input/numbers';
import { errorText } from '@/localization/error-text';
import { useFormat } from '@/localization/use-format';

import { type BoundFieldProps, Field } from './field';
import { Input } from '../primitives/input';
import { Text } from '../primitives/text';

interface NumberFieldProps {
  /** Words that may be typed beside the number. The first is shown in the field. */
  units?: readonly string[];
  placeholder?: string;
  /** Shows a keypad with no decimal mark. */
  whole?: boolean;
}

/** The form gets a number, null for an empty field, or the unreadable text, which no schema takes. */
export function NumberField<Values extends FieldValues>(
  props: BoundFieldProps<Values> & NumberFieldProps,
): ReactElement {
  const { label, units = [] } = props;
  const format = useFormat();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error, invalid },
  } = useController(props);
  const [typed, setTyped] = useState<{ text: string; value: unknown }>();

  // What was typed stays as typed, until the form itself sets another value.
  const text =
    typed && typed.value === value
      ? typed.text
      : typeof value === 'number'
        ? format.number(value, 2)
        : (value ?? '');
  const parsed = parseNumber(text, format.language, units);
  const message =
    text.trim() !== '' && 'problem' in parsed
      ? errorText({ code: parsed.problem })
      : error?.message;

  const type = (next: string): void => {
    const read = parseNumber(next, format.language, units);
    const nextValue = next.trim() === '' ? null : 'value' in read ? read.value : next;
    setTyped({ text: next, value: nextValue });
    onChange(nextValue);
  };

  return (
    <Field
      label={label}
      hint={props.hint}
      error={invalid ? message : undefined}
      className={props.className}
    >
      <Input
        ref={ref}
        label={label}
        value={text}
        placeholder={props.placeholder}
        inputMode={props.whole ? 'numeric' : 'decimal'}
        invalid={invalid}
        onChangeText={type}
        onBlur={onBlur}
        trailing={units.length > 0 && <Text color="muted">{units[0]}</Text>}
      />
    </Field>
  );
}
