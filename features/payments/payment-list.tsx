import { mdiBank, mdiCash, mdiCreditCardOutline, mdiUndoVariant } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash/orderBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { Row, RowGroup } from '@/components/patterns/rows';
import { IconButton } from '@/components/primitives/icon-button';
import type { Payment } from '@/domain/studio/records';
import { useFormat } from '@/localization/use-format';
import { callServer } from '@/services/server';

const ICONS = { cash: mdiCash, card: mdiCreditCardOutline, transfer: mdiBank };

interface PaymentListProps {
  payments: Payment[];
  /** What tells the rows apart: the date in one member's list, the payer in one day's. */
  show: 'date' | 'payer';
}

export function PaymentList({ payments, show }: PaymentListProps): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const format = useFormat();
  const [reversing, setReversing] = useState<Payment>();

  const factsOf = (payment: Payment): Record<'amount' | 'date' | 'payer', string> => ({
    amount: format.money(payment.amount),
    date: format.date(payment.date, 'short'),
    payer: payment.payerName || t('person.deleted'),
  });

  return (
    <>
      <RowGroup>
        {orderBy(payments, ['date', 'createdAt'], ['desc', 'desc']).map((payment) => {
          const { id, memberId, method, reversal } = payment;
          const facts = factsOf(payment);
          const summary = `${facts[show]} · ${t(`payment.methods.${method}`)}`;
          return (
            <Row
              key={id}
              icon={ICONS[method]}
              tone={reversal ? 'muted' : 'brand'}
              title={facts.amount}
              subtitle={reversal ? `${summary}\n${reversal.reason}` : summary}
              badge={reversal ? { label: t('payment.reversed'), tone: 'muted' } : undefined}
              onPress={show === 'payer' ? () => navigate('Member', { memberId }) : undefined}
              trailing={
                !reversal && (
                  <IconButton
                    icon={mdiUndoVariant}
                    color="muted"
                    label={`${t('payment.reverse')}: ${facts.amount}, ${facts[show]}`}
                    onPress={() => setReversing(payment)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
      {reversing && (
        <ReasonSheet
          title={t('payment.reverse')}
          message={t('payment.reverseMessage', factsOf(reversing))}
          label={t('reason')}
          button={{ label: t('payment.reverse'), variant: 'danger' }}
          onSubmit={(reason) => callServer('reversePayment', { paymentId: reversing.id, reason })}
          onClose={() => setReversing(undefined)}
        />
      )}
    </>
  );
}
