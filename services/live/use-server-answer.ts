import { useEffect, useState } from 'react';
import type { z } from 'zod';
import { create } from 'zustand';

import type { OutputOf } from '@/domain/contract';
import type { ActionName, Contracts } from '@/domain/contracts';
import type { ErrorCode } from '@/domain/error-codes';
import type { Refusal } from '@/domain/refusal';

import { useOnline } from '../connectivity';
import { callServer } from '../server';
import type { Live } from './live';
import { useRetries } from './retry';
import { onSignOut } from '../session/session';

const useAnswers = create<Record<string, { data: unknown; updatedAt: Date }>>(() => ({}));

onSignOut(() => useAnswers.setState({}, true));

/**
 * What only the server can work out. The last answer shows while a new one is fetched, which
 * happens on mount and whenever `version` changes. A null input or version asks nothing.
 */
export function useServerAnswer<Name extends ActionName>(
  action: Name,
  input: z.input<Contracts[Name]['input']> | null,
  version?: unknown,
): Live<OutputOf<Contracts[Name]>> {
  const question = input === null ? '' : JSON.stringify(input);
  const key = action + question;
  const answer = useAnswers((answers) => answers[key]);
  const [failure, setFailure] = useState<{ key: string; code: ErrorCode }>();
  const retries = useRetries();
  const online = useOnline();

  useEffect(() => {
    if (!question || version === null) return;
    let wanted = true;
    callServer(action, JSON.parse(question)).then(
      (data) => {
        if (!wanted) return;
        useAnswers.setState({ [key]: { data, updatedAt: new Date() } });
        setFailure(undefined);
      },
      ({ code }: Refusal) => wanted && setFailure({ key, code }),
    );
    return () => {
      wanted = false;
    };
  }, [action, question, key, version, retries, online]);

  return {
    data: answer?.data as OutputOf<Contracts[Name]> | undefined,
    updatedAt: answer?.updatedAt,
    trouble: failure?.key === key ? failure.code : undefined,
  };
}
