import type { PropsWithChildren, ReactElement } from 'react';
import { z } from 'zod';

import { optionalReasonSchema, reasonSchema } from '@/domain/input/schemas';

import { FormSheet } from './form-frames';
import { TextField } from './text-field';
import { useSchemaForm } from './use-schema-form';
import type { ButtonProps } from '../primitives/button';
import { Text } from '../primitives/text';

interface ReasonSheetProps {
  title: string;
  /** What will happen. */
  message: string;
  label: string;
  optional?: boolean;
  button: Partial<ButtonProps>;
  /** The sheet closes when this has succeeded. */
  onSubmit: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** Confirms an action that is recorded with a reason. */
export function ReasonSheet({
  title,
  message,
  label,
  optional,
  button,
  onSubmit,
  onClose,
  children,
}: PropsWithChildren<ReasonSheetProps>): ReactElement {
  const form = useSchemaForm({
    schema: z.object({ reason: optional ? optionalReasonSchema : reasonSchema }),
    defaults: { reason: '' },
    onSubmit: ({ reason }) => onSubmit(reason).then(onClose),
  });
  return (
    <FormSheet title={title} form={form} button={button} onClose={onClose}>
      <Text color="muted">{message}</Text>
      {children}
      <TextField control={form.control} name="reason" label={label} multiline />
    </FormSheet>
  );
}
