import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { amountTaken } from '@/domain/studio/payments';
import { useFormat } from '@/localization/use-format';
import { useParams } from '@/services/navigation';

import { InstallmentList } from './installment-list';
import { PackageActions } from './package-actions';
import { PaymentList } from './payment-list';
import { useMemberName } from './use-member-name';
import { usePackage } from './use-package';
import { PackageCard } from '../membership/package-card';

export function PackageScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const account = usePackage(useParams<'Package'>().packageId);
  const memberName = useMemberName(account.data?.sold.memberId);

  return (
    <Screen title={t('package.title')} subtitle={account.data && memberName}>
      <Loaded live={account} skeleton={[172, 180, 240]}>
        {({ sold, installments, payments }) => (
          <>
            <PackageCard sold={sold}>
              <View className="gap-2 border-t border-line pt-3">
                <Text variant="label">
                  {sold.price === 0
                    ? t('package.free')
                    : t('package.paid', {
                        paid: format.money(amountTaken(payments)),
                        price: format.money(sold.price),
                      })}
                </Text>
                {sold.price > 0 && <ProgressBar value={amountTaken(payments)} total={sold.price} />}
              </View>
            </PackageCard>
            {installments.length > 0 && (
              <Section title={t('plan.title')}>
                <InstallmentList installments={installments} payer={memberName} />
              </Section>
            )}
            {payments.length > 0 && (
              <Section title={t('payment.received')}>
                <PaymentList payments={payments} show="date" />
              </Section>
            )}
            <PackageActions sold={sold} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
