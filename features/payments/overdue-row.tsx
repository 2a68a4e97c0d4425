import { mdiCashPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/patterns/rows';
import { Avatar } from '@/components/primitives/avatar';
import { IconButton } from '@/components/primitives/icon-button';
import { amountOwed } from '@/domain/studio/installment-status';
import type { Installment } from '@/domain/studio/records';
import { daysBetween } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useRecord } from '@/services/live/use-live';

import { useMemberName } from './use-member-name';

interface OverdueRowProps {
  installment: Installment;
  onPay: (payer: string) => void;
}

export function OverdueRow({ installment, onPay }: OverdueRowProps): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const { memberId, packageId, dueDate } = installment;
  const name = useMemberName(memberId);
  const deleted = useRecord('users', memberId).data === null;
  const amount = useFormat().money(amountOwed(installment));
  const daysLate = daysBetween(dueDate, useStudioToday());

  return (
    <Row
      leading={<Avatar name={name} />}
      title={name}
      subtitle={`${amount} · ${t('overdue.late', { count: daysLate })}`}
      onPress={() =>
        deleted
          ? navigate('Package', { packageId })
          : navigate('Member', { memberId, view: 'payments' })
      }
      trailing={
        <IconButton
          icon={mdiCashPlus}
          tone="brand"
          label={`${t('payment.record')}: ${name}, ${amount}`}
          onPress={() => onPay(name)}
        />
      }
    />
  );
}
