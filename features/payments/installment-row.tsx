import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/patterns/rows';
import { amountOwed, installmentStatus } from '@/domain/studio/installment-status';
import type { Installment } from '@/domain/studio/records';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

const TONES = { paid: 'brand', due: 'amber', overdue: 'danger' } as const;

interface InstallmentRowProps {
  installment: Installment;
  /** Give it where the list holds the installments of more than one package. */
  packageName?: string;
  onPress?: () => void;
}

/** One row of a `RowGroup`. */
export function InstallmentRow({
  installment,
  packageName,
  onPress,
}: InstallmentRowProps): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const today = useStudioToday();
  const { dueDate, paidAmount } = installment;
  const status = installmentStatus(installment, today);

  const date = format.date(dueDate, dueDate.startsWith(today.slice(0, 4)) ? 'dayMonth' : 'long');
  const lines = [packageName ? `${date} · ${packageName}` : date];
  if (status !== 'paid' && paidAmount > 0) {
    const left = format.money(amountOwed(installment));
    lines.push(t('installment.partPaid', { paid: format.money(paidAmount), left }));
  }

  return (
    <Row
      title={format.money(installment.amount)}
      subtitle={lines.join('\n')}
      badge={{ label: t(`installment.status.${status}`), tone: TONES[status] }}
      onPress={onPress}
    />
  );
}
