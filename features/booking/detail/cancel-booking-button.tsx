import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { Booking } from '@/domain/booking/records';
import { cancelsForFree } from '@/domain/booking/sessions';
import type { Refusal } from '@/domain/refusal';
import { callServer } from '@/services/server';

export function CancelBookingButton({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'detail' });

  const askAndCancel = async (free: boolean): Promise<void> => {
    const agreed = await confirm({
      title: t('cancelTitle'),
      message: t(free ? 'cancelFree' : 'cancelLate'),
      confirmLabel: t(free ? 'cancel' : 'cancelAndLose'),
      cancelLabel: t('keep'),
      destructive: true,
    });
    if (!agreed) return;
    const { returned } = await callServer('cancelBooking', {
      bookingId: booking.id,
      acceptCharge: !free,
    });
    showToast(t(returned ? 'cancelledFree' : 'cancelledLate'));
  };

  const cancel = useAction(() =>
    askAndCancel(cancelsForFree(booking, new Date())).catch((refusal: Refusal) => {
      // The server's clock decides. If the deadline has passed by it, the member is asked again.
      if (refusal.code === 'cancellationNowLate') return askAndCancel(false);
      throw refusal;
    }),
  );
  return <Button variant="danger" label={t('cancel')} busy={cancel.busy} onPress={cancel.run} />;
}
