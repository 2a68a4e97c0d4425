import type { ReactElement } from 'react';

import { CrashBoundary } from '@/components/patterns/crash-boundary';
import { forgetUnwatched } from '@/services/live/subscriptions';

/** A crash stays in its screen. Retry reads afresh, in case a damaged cache entry was the cause. */
export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <CrashBoundary onRetry={forgetUnwatched}>{children}</CrashBoundary>;
}
