import { mdiAlertCircle, mdiCashMultiple, mdiInbox, mdiTimerSand } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row, RowGroup } from '@/components/patterns/rows';
import { StatTile } from '@/components/patterns/stat-tile';
import { requestState } from '@/domain/booking/states';
import { amountTaken, standingPayments } from '@/domain/studio/payments';
import { studioInstant } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { useNow, useStudioToday } from '@/services/clock';
import { useCollection } from '@/services/live/use-live';
import { usePages } from '@/services/live/use-pages';

import { useRenewals } from '../members/use-renewals';
import { useOverdue } from '../payments/use-overdue';

/** "50+" where a bounded read may have left some out. */
function countOf(found: unknown[] | undefined, mayBeMore: boolean): string | undefined {
  return found && `${found.length}${mayBeMore ? '+' : ''}`;
}

export function DayFigures(): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const format = useFormat();
  const now = useNow();
  const today = useStudioToday();

  const requests = usePages('appointmentRequests', {
    where: [
      ['status', '==', 'pending'],
      ['preferredStart', '>=', studioInstant(today)],
    ],
    orderBy: ['preferredStart', 'asc'],
    limit: 50,
  });
  const waiting = requests.data?.filter((request) => requestState(request, now) === 'pending');
  const overdue = useOverdue();
  const renewalList = useRenewals().data;
  const payments = useCollection('payments', { where: [['date', '==', today]] }).data;

  return (
    <>
      <View className="flex-row gap-2.5">
        <StatTile
          icon={mdiInbox}
          tone="amber"
          figure={countOf(waiting, requests.hasMore)}
          caption={t('today.requests', { count: waiting?.length ?? 0 })}
          onPress={() => navigate('AllRequests')}
        />
        <StatTile
          icon={mdiAlertCircle}
          tone="danger"
          figure={countOf(overdue.data, overdue.hasMore)}
          caption={t('today.overdue', { count: overdue.data?.length ?? 0 })}
          onPress={() => navigate('Overdue')}
        />
        <StatTile
          icon={mdiTimerSand}
          tone="water"
          figure={countOf(renewalList?.renewals, !renewalList?.complete)}
          caption={t('today.renewals', { count: renewalList?.renewals.length ?? 0 })}
          onPress={() => navigate('Renewals')}
        />
      </View>
      <RowGroup>
        <Row
          icon={mdiCashMultiple}
          title={
            payments
              ? t('today.taken', { amount: format.money(amountTaken(payments)) })
              : t('payment.many')
          }
          subtitle={payments && t('payment.count', { count: standingPayments(payments).length })}
          onPress={() => navigate('Takings')}
        />
      </RowGroup>
    </>
  );
}
