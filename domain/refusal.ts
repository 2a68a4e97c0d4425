import type { ErrorCode } from './error-codes';

export type RefusalValues = Record<string, string | number>;

/** A "no" that the user can understand: the code picks the message, the values fill it in. */
export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly values: RefusalValues = {},
  ) {
    super(code);
    this.name = 'Refusal';
  }
}

/** Options for a schema's `refine`, so that form and server report the same code. */
export function problem(
  code: ErrorCode,
  path: (string | number)[] = [],
): { params: { problem: ErrorCode }; path: (string | number)[] } {
  return { params: { problem: code }, path };
}

export function problemOf(issue: { code?: string; params?: unknown }): ErrorCode | undefined {
  return (issue.params as { problem?: ErrorCode } | undefined)?.problem;
}
