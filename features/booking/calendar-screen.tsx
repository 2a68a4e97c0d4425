import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/patterns/screen';

export function CalendarScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Calendar')} />;
}
