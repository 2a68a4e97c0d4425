import { mdiTicketConfirmation, mdiTimerSand } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { StatTile } from '@/components/patterns/stat-tile';
import type { Package } from '@/domain/booking/records';
import {
  expiringSoon,
  FEW_SESSIONS,
  sessionsLeft,
  sessionsLeftIn,
} from '@/domain/booking/sessions';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

export function SessionsTile({ packages }: { packages: Package[] }): ReactElement {
  const { t } = useTranslation('home');
  const { navigate } = useNavigation();
  const count = sessionsLeft(packages, useStudioToday());
  return (
    <StatTile
      icon={mdiTicketConfirmation}
      tone="brand"
      figure={String(count)}
      caption={t('sessionsLeft', { count })}
      progress={{ value: count, total: sumBy(packages, 'totalSessions') }}
      onPress={() => navigate('SessionHistory')}
    />
  );
}

/** Speaks up when sessions are running low, or about to expire. */
export function SessionsWarning({ packages }: { packages: Package[] }): ReactElement {
  const { t } = useTranslation('home');
  const format = useFormat();
  const today = useStudioToday();
  const count = sessionsLeft(packages, today);
  const sentences = expiringSoon(packages, today).map((sold) =>
    t('expiring', { count: sessionsLeftIn(sold), date: format.date(sold.endDate, 'dayMonth') }),
  );
  if (count <= FEW_SESSIONS) sentences.push(count === 0 ? t('noneLeft') : t('fewLeft', { count }));
  return <Notice tone="amber" icon={mdiTimerSand} message={sentences.join(' ')} />;
}
