import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlays/sheet';
import { Notice } from '@/components/patterns/notice';
import { Skeleton } from '@/components/patterns/skeleton';
import { Card } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import type { PrivacyNotice } from '@/domain/account/contracts';
import { inLanguage } from '@/domain/localized';
import { usePreferences } from '@/services/preferences';
import { callServer } from '@/services/server';

import { LegalText } from './legal-text';

export function NoticeCard({ studioName, body }: PrivacyNotice): ReactElement {
  const { t } = useTranslation('account');
  const language = usePreferences((preferences) => preferences.language);
  return (
    <Card className="gap-3.5">
      {studioName ? (
        <Text variant="label" color="brand">
          {t('forms.controller', { studio: studioName })}
        </Text>
      ) : null}
      <LegalText body={inLanguage(body, language)} />
    </Card>
  );
}

/** The sign-in screen opens it too, so it keeps Firestore and the live reads out of its imports. */
export function NoticeSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const [notice, setNotice] = useState<PrivacyNotice>();
  const load = useAction(() => callServer('getPrivacyNotice', {}).then(setNotice), 'inPlace');
  const loadOnOpening = useEffectEvent(load.run);
  useEffect(() => void loadOnOpening(), []);

  return (
    <Sheet title={t('forms.notice')} onClose={onClose}>
      <Notice
        tone="danger"
        message={load.error}
        action={{ label: t('common:retry'), onPress: load.run }}
      />
      {notice ? <NoticeCard {...notice} /> : !load.error && <Skeleton heights={[720]} />}
    </Sheet>
  );
}
