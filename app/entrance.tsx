import { type ComponentType, lazy, type ReactElement, Suspense, useState } from 'react';

import { OverlayHost } from '@/components/overlays/overlay-host';
import { CrashBoundary } from '@/components/patterns/crash-boundary';
import { SignInScreen } from '@/features/sign-in/sign-in-screen';
import { useSession } from '@/services/session/session';

import { Splash } from './splash';

// The only split in the bundle: with a second one, Metro would fetch what the two share up front.
const loadSignedInApp = (): Promise<{ default: ComponentType<{ accountId: string }> }> =>
  import('./signed-in-app');

export function Entrance(): ReactElement {
  const accountId = useSession((session) => session.accountId);
  // React remembers a failed load, so Retry needs a new lazy component.
  const [SignedInApp, setSignedInApp] = useState(() => lazy(loadSignedInApp));

  return (
    <CrashBoundary onRetry={() => setSignedInApp(lazy(loadSignedInApp))}>
      {accountId ? (
        <Suspense fallback={<Splash />}>
          <SignedInApp key={accountId} accountId={accountId} />
        </Suspense>
      ) : (
        <OverlayHost>
          <SignInScreen onCodeSent={() => void loadSignedInApp().catch(console.warn)} />
        </OverlayHost>
      )}
    </CrashBoundary>
  );
}
