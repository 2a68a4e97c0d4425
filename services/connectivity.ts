import { create } from 'zustand';

import { Refusal } from '@/domain/refusal';

import { watchConnection } from './watch-connection';

export const useConnectivity = create<{ online: boolean }>(() => ({ online: true }));

watchConnection((online) => {
  if (online !== useConnectivity.getState().online) useConnectivity.setState({ online });
});

export function useOnline(): boolean {
  return useConnectivity((state) => state.online);
}

export function requireConnection(): void {
  if (!useConnectivity.getState().online) throw new Refusal('offline');
}
