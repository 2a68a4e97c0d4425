import { mdiCashCheck } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { ShowMore } from '@/components/patterns/show-more';
import { amountOwed } from '@/domain/studio/installment-status';

import { MoneyHero } from './money-hero';
import { OverdueRow } from './overdue-row';
import { PaymentSheet, type PaymentSheetProps } from './payment-sheet';
import { useOverdue } from './use-overdue';

export function OverdueScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const overdue = useOverdue();
  const [paying, setPaying] = useState<Omit<PaymentSheetProps, 'onClose'>>();

  return (
    <Screen title={t('overdue.title')}>
      <Loaded live={overdue} skeleton={[96, 200]}>
        {(installments) =>
          installments.length === 0 ? (
            <EmptyState
              icon={mdiCashCheck}
              title={t('overdue.none')}
              hint={t('overdue.noneHint')}
              action={{ label: t('overdue.seePayments'), onPress: () => navigate('Takings') }}
            />
          ) : (
            <>
              <MoneyHero
                caption={t(overdue.hasMore ? 'overdue.oldest' : 'overdue.total', {
                  count: installments.length,
                })}
                amount={sumBy(installments, amountOwed)}
              />
              <RowGroup>
                {installments.map((installment) => (
                  <OverdueRow
                    key={installment.id}
                    installment={installment}
                    onPay={(payer) => setPaying({ installment, payer })}
                  />
                ))}
              </RowGroup>
              <ShowMore pages={overdue} />
            </>
          )
        }
      </Loaded>
      {paying && <PaymentSheet {...paying} onClose={() => setPaying(undefined)} />}
    </Screen>
  );
}
