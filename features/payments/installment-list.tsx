import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import type { Package } from '@/domain/booking/records';
import { byUrgency } from '@/domain/studio/installment-status';
import type { Installment } from '@/domain/studio/records';

import { InstallmentRow } from './installment-row';
import { PaymentSheet } from './payment-sheet';

interface InstallmentListProps {
  installments: Installment[];
  /** To name each installment's package. */
  packages?: Package[];
  payer: string;
}

/** A tap records a payment against that installment; the button, against the oldest unpaid one. */
export function InstallmentList({
  installments,
  packages,
  payer,
}: InstallmentListProps): ReactElement {
  const { t } = useTranslation('studio');
  const [paying, setPaying] = useState<Installment>();
  const ordered = byUrgency(installments);
  const next = ordered.find(({ paidAt }) => !paidAt);

  return (
    <>
      <RowGroup>
        {ordered.map((installment) => (
          <InstallmentRow
            key={installment.id}
            installment={installment}
            packageName={packages?.find(({ id }) => id === installment.packageId)?.name}
            onPress={installment.paidAt ? undefined : () => setPaying(installment)}
          />
        ))}
      </RowGroup>
      {next && <Button label={t('payment.record')} onPress={() => setPaying(next)} />}
      {paying && (
        <PaymentSheet installment={paying} payer={payer} onClose={() => setPaying(undefined)} />
      )}
    </>
  );
}
