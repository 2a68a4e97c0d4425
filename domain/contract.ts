import type { z } from 'zod';

import type { Audience } from './user';

/** One server action: who may call it, what it takes, and what it returns. */
export interface Contract<Input extends z.ZodType = z.ZodType, Output = unknown> {
  access: readonly Audience[] | 'public';
  input: Input;
  /** Never set: it only carries the result's type. */
  output?: Output;
}

/** Results travel as JSON, so an instant in a result is epoch milliseconds. */
export function returning<Output>(): <Input extends z.ZodType>(
  access: Contract['access'],
  input: Input,
) => Contract<Input, Output> {
  return (access, input) => ({ access, input });
}

/** An action with no result. */
export const command = returning<void>();

export type OutputOf<C> = C extends Contract<z.ZodType, infer Output> ? Output : never;
