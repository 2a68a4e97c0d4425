import { mdiCashMultiple } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { Badge } from '@/components/primitives/badge';
import { Text } from '@/components/primitives/text';
import { amountOwed } from '@/domain/studio/installment-status';
import { displayName } from '@/domain/studio/people';
import { useFormat } from '@/localization/use-format';
import { usePages } from '@/services/live/use-pages';

import type { MemberRecordsProps } from './member-records';
import { InstallmentList } from '../payments/installment-list';
import { PaymentList } from '../payments/payment-list';

export function MemberPayments({ member, packages, unpaid }: MemberRecordsProps): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const format = useFormat();
  const received = usePages('payments', {
    where: [['memberId', '==', member.id]],
    orderBy: ['date', 'desc'],
    limit: 20,
  });

  if (unpaid.length === 0 && received.data?.length === 0) {
    return (
      <EmptyState
        icon={mdiCashMultiple}
        title={t('payment.nothing')}
        hint={t('payment.nothingHint')}
        action={{
          label: t('sale.title'),
          onPress: () => navigate('SellPackage', { memberId: member.id }),
        }}
      />
    );
  }
  return (
    <>
      {unpaid.length > 0 && (
        <Section
          title={t('payment.toPay')}
          trailing={<Text variant="strong">{format.money(sumBy(unpaid, amountOwed))}</Text>}
        >
          <InstallmentList installments={unpaid} packages={packages} payer={displayName(member)} />
        </Section>
      )}
      {/* The page's own notice already says how old its data is. */}
      <Loaded live={{ ...received, updatedAt: undefined }} skeleton={[120]}>
        {(payments) =>
          payments.length > 0 && (
            <Section
              title={t('payment.received')}
              trailing={unpaid.length === 0 && <Badge label={t('payment.settled')} />}
            >
              <PaymentList payments={payments} show="date" />
              <ShowMore pages={received} />
            </Section>
          )
        }
      </Loaded>
    </>
  );
}
