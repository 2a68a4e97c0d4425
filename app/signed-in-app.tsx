import { type ReactElement, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { runClock } from '@/services/clock';
import { restoreCache, useCache } from '@/services/live/cache';
import { closeSubscriptions } from '@/services/live/subscriptions';
import '@/services/media/private-files';
import { closeOutbox, openOutbox } from '@/services/outbox/outbox';

import { Gate } from './gate';
import { Splash } from './splash';

/** Opens one account's cache and unsent writes, and closes them when it signs out. */
export default function SignedInApp({ accountId }: { accountId: string }): ReactElement {
  const [opened, setOpened] = useState(false);
  useEffect(() => runClock(), []);
  useEffect(() => {
    void Promise.allSettled([restoreCache(accountId), openOutbox(accountId)]).then(() =>
      setOpened(true),
    );
    return () => {
      closeSubscriptions();
      closeOutbox();
      useCache.setState({}, true);
    };
  }, [accountId]);

  return (
    <GestureHandlerRootView>
      {opened ? <Gate accountId={accountId} /> : <Splash />}
    </GestureHandlerRootView>
  );
}
