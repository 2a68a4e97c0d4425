import { mdiAlertOutline } from '@mdi/js';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { EmptyState } from './empty-state';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={mdiAlertOutline}
      title={t('crashed')}
      hint={t('crashedHint')}
      action={{ label: t('retry'), onPress: resetErrorBoundary }}
    />
  );
}

export function CrashBoundary({
  onRetry,
  children,
}: PropsWithChildren<{ onRetry?: () => void }>): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onReset={onRetry}>
      {children}
    </ErrorBoundary>
  );
}
