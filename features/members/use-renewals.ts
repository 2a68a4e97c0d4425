import { useIsFocused } from '@react-navigation/native';

import type { RenewalList } from '@/domain/studio/contracts';
import { useStudioToday } from '@/services/clock';
import type { Live } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';
import { useServerAnswer } from '@/services/live/use-server-answer';

/** Asked again on a new day, on return to the screen, and when a count changes while it shows. */
export function useRenewals(): Live<RenewalList> {
  const today = useStudioToday();
  const latest = useCollection('sessionHistory', { orderBy: ['createdAt', 'desc'], limit: 1 });
  const isReady = useIsFocused() && Boolean(latest.data ?? latest.trouble);
  const version = isReady ? `${today} ${latest.data?.[0]?.id}` : null;
  return useServerAnswer('listRenewals', {}, version);
}
