import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/patterns/screen';
import { useProfile } from '@/services/session/profile';

import { StudioContact } from '../studio-contact';
import { SessionLedger } from './session-ledger';

export function SessionHistoryScreen(): ReactElement {
  const { t } = useTranslation('booking');
  return (
    <Screen title={t('history.title')}>
      <SessionLedger memberId={useProfile().id} />
      <StudioContact />
    </Screen>
  );
}
