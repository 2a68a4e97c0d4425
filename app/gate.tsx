import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { NotLoaded } from '@/components/patterns/loaded';
import { Page } from '@/components/patterns/page';
import { useOnline } from '@/services/connectivity';
import { retryReads } from '@/services/live/retry';
import { useRecord } from '@/services/live/use-live';
import { discardAllWrites, updateRecord } from '@/services/outbox/outbox';
import { usePreferences } from '@/services/preferences';
import { ProfileContext } from '@/services/session/profile';
import { refreshRoleClaim, signOut } from '@/services/session/session';

import { Navigator } from './navigator';
import { Splash } from './splash';

/** The profile, from the cache if need be, decides which screens there are. */
export function Gate({ accountId }: { accountId: string }): ReactElement {
  const live = useRecord('users', accountId);
  const profile = live.data;
  const role = profile?.role;
  const deleted = profile === null;
  const online = useOnline();
  const language = usePreferences((preferences) => preferences.language);

  useEffect(() => {
    if (deleted) void discardAllWrites().finally(signOut);
  }, [deleted]);

  useEffect(() => {
    if (role && online)
      refreshRoleClaim(role).then((refreshed) => refreshed && retryReads(), console.warn);
  }, [role, online]);

  // Mail and PDFs follow the phone last used. Reacting to the profile too would set two phones at odds.
  const shareLanguage = useEffectEvent(() => {
    if (profile && profile.language !== language)
      void updateRecord('users', accountId, { language });
  });
  useEffect(() => shareLanguage(), [language, role]);

  if (profile) {
    return (
      <ProfileContext value={profile}>
        <Navigator />
      </ProfileContext>
    );
  }
  if (!live.trouble) return <Splash />;
  return (
    <Page>
      <NotLoaded live={live} />
    </Page>
  );
}
