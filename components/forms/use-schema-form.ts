import { zodResolver } from '@hookform/resolvers/zod';
import {
  type Control,
  type DefaultValues,
  type FieldValues,
  useForm,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { useAction } from '../use-action';
import { issueText } from './issue-text';

/** What a form's screen or sheet needs to know of it. */
export interface Submission {
  submit: () => Promise<void>;
  busy: boolean;
  /** Why the last submit failed. What was typed stays. */
  error: string | undefined;
  /** Whether leaving now would lose edits. */
  dirty: boolean;
}

export type SchemaForm<Values extends FieldValues, Checked = unknown> = Submission &
  Omit<UseFormReturn<Values, unknown, Checked>, 'control'> & { control: Control<Values> };

interface FormOptions<Values extends FieldValues, Checked> {
  /** The same schema that the server checks. */
  schema: z.ZodType<Checked, Values>;
  defaults: DefaultValues<NoInfer<Values>>;
  onSubmit: (values: Checked) => Promise<unknown>;
}

export function useSchemaForm<Values extends FieldValues, Checked>(
  options: FormOptions<Values, Checked>,
): SchemaForm<Values, Checked> {
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(options.schema, { error: issueText }),
    defaultValues: options.defaults,
  });
  const { run, busy, error } = useAction(() => form.handleSubmit(options.onSubmit)(), 'inPlace');
  return {
    ...form,
    // Fields never see the checked values, so they need not carry their type.
    control: form.control as unknown as Control<Values>,
    submit: run,
    busy,
    error,
    dirty: form.formState.isDirty,
  };
}
