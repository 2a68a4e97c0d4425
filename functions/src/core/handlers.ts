import type { z } from 'zod';

import type { Contract, OutputOf } from '@/domain/contract';
import type { ActionName, Contracts } from '@/domain/contracts';
import type { User } from '@/domain/user';

export interface Call {
  /** Read afresh for this call, and already checked against the contract's `access`. */
  caller: User;
  now: Date;
}

export type Input<Name extends ActionName> = z.output<Contracts[Name]['input']>;

export type Handler<Name extends ActionName> = (
  input: Input<Name>,
  call: Call,
) => Promise<OutputOf<Contracts[Name]>>;

export type Handlers<Area extends Record<string, Contract>> = {
  [Name in keyof Area & ActionName]: Handler<Name>;
};
