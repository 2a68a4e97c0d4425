import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { AppointmentRequest } from '@/domain/booking/records';
import { callServer } from '@/services/server';

export function WithdrawButton({
  request,
  compact,
}: {
  request: AppointmentRequest;
  compact?: boolean;
}): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'requests' });
  const withdraw = useAction(async () => {
    const question = {
      title: t('withdrawTitle'),
      message: t('withdrawMessage'),
      confirmLabel: t('withdraw'),
      cancelLabel: t('keep'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return;
    await callServer('withdrawRequest', { requestId: request.id });
    showToast(t('withdrawn'));
  });
  return (
    <Button
      variant="outline"
      compact={compact}
      label={t('withdraw')}
      busy={withdraw.busy}
      onPress={withdraw.run}
    />
  );
}
