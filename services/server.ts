import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';

import type { SignInContracts } from '@/domain/auth/contracts';
import type { OutputOf } from '@/domain/contract';
import type { ActionName, Contracts } from '@/domain/contracts';
import { backend } from '@/services/firebase/backend';

import { requireConnection } from './connectivity';
import { firebaseApp } from './firebase/app';
import { toRefusal } from './firebase/errors';

const TIMEOUT_MS = 45_000;

async function invoke<Output>(name: string, data: unknown): Promise<Output> {
  requireConnection();
  const url = `${backend.functionsUrl}/${name}`;
  try {
    const call = httpsCallableFromURL<unknown, Output>(getFunctions(firebaseApp), url, {
      timeout: TIMEOUT_MS,
    });
    return (await call(data)).data;
  } catch (error) {
    requireConnection();
    throw toRefusal(error);
  }
}

/** Runs a server action. It rejects with a `Refusal`, and with nothing else. */
export function callServer<Name extends ActionName>(
  action: Name,
  input: z.input<Contracts[Name]['input']>,
): Promise<OutputOf<Contracts[Name]>> {
  return invoke('api', { action, input });
}

export function callSignIn<Name extends keyof SignInContracts>(
  name: Name,
  input: z.input<SignInContracts[Name]['input']>,
): Promise<OutputOf<SignInContracts[Name]>> {
  return invoke(name, input);
}
