import { mdiEarth } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { deviceShowsStudioTime } from '@/domain/time/studio-time';
import { useNow } from '@/services/clock';

/** Shown only on a phone whose clock is set to another zone. */
export function StudioTimeNote(): ReactElement | null {
  const { t } = useTranslation('booking');
  return deviceShowsStudioTime(useNow()) ? null : (
    <Notice icon={mdiEarth} tone="water" message={t('studioTime')} />
  );
}
