import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormSheet } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { NumberField } from '@/components/forms/number-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { RowGroup } from '@/components/patterns/rows';
import { problem } from '@/domain/refusal';
import { amountOwed } from '@/domain/studio/installment-status';
import { LIRA_UNITS, toKurus, toLira } from '@/domain/studio/money';
import { paymentSchema } from '@/domain/studio/payments';
import { type Installment, PAYMENT_METHODS } from '@/domain/studio/records';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useNewId } from '@/services/ids';
import { callServer } from '@/services/server';

import { InstallmentRow } from './installment-row';

export interface PaymentSheetProps {
  installment: Installment;
  payer: string;
  onClose: () => void;
}

export function PaymentSheet({ installment, payer, onClose }: PaymentSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const today = useStudioToday();
  const paymentId = useNewId();
  const owedLira = toLira(amountOwed(installment));
  const form = useSchemaForm({
    schema: paymentSchema.refine(
      ({ amountLira }) => amountLira <= owedLira,
      problem('paymentTooLarge', ['amountLira']),
    ),
    defaults: { amountLira: owedLira, date: today, method: 'cash' },
    async onSubmit(payment) {
      await callServer('recordPayment', { ...payment, paymentId, installmentId: installment.id });
      onClose();
      showToast(t('payment.recorded', { amount: format.money(toKurus(payment.amountLira)) }));
    },
  });
  const { control } = form;

  return (
    <FormSheet title={t('payment.record')} form={form} onClose={onClose}>
      <RowGroup caption={payer}>
        <InstallmentRow installment={installment} />
      </RowGroup>
      <NumberField
        control={control}
        name="amountLira"
        label={t('payment.amount')}
        hint={t('payment.amountHint')}
        units={LIRA_UNITS}
      />
      <ChoiceField
        control={control}
        name="method"
        label={t('payment.method')}
        options={PAYMENT_METHODS.map((value) => ({ value, label: t(`payment.methods.${value}`) }))}
      />
      <MomentField
        control={control}
        name="date"
        label={t('payment.date')}
        mode="date"
        max={today}
      />
    </FormSheet>
  );
}
