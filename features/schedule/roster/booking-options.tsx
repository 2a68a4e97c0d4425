import { mdiAccount, mdiAccountRemove, mdiDotsVertical, mdiTicketConfirmation } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ReasonSheet } from '@/components/forms/reason-sheet';
import { Sheet } from '@/components/overlays/sheet';
import { Row, RowGroup } from '@/components/patterns/rows';
import { IconButton } from '@/components/primitives/icon-button';
import type { Booking } from '@/domain/booking/records';
import { canBeWaived, holdsSeat } from '@/domain/booking/states';
import { callServer } from '@/services/server';

/** What an admin can do about one booking. */
export function BookingOptions({ booking }: { booking: Booking }): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'roster' });
  const { navigate } = useNavigation();
  const [open, setOpen] = useState<'menu' | 'remove' | 'waive'>();
  const { id: bookingId, memberId, memberName: name } = booking;
  const close = (): void => setOpen(undefined);

  return (
    <View className="-mx-3">
      <IconButton
        plain
        icon={mdiDotsVertical}
        label={t('options', { name })}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <Sheet title={name} onClose={close}>
          <RowGroup>
            <Row
              icon={mdiAccount}
              title={t('openMember')}
              onPress={() => navigate('Member', { memberId })}
            />
            {canBeWaived(booking) && (
              <Row
                icon={mdiTicketConfirmation}
                tone="amber"
                title={t('waive')}
                onPress={() => setOpen('waive')}
              />
            )}
            {holdsSeat(booking) && (
              <Row
                icon={mdiAccountRemove}
                tone="danger"
                title={t('remove')}
                onPress={() => setOpen('remove')}
              />
            )}
          </RowGroup>
        </Sheet>
      )}
      {open === 'remove' && (
        <ReasonSheet
          optional
          title={t('remove')}
          message={t('removeMessage', { name })}
          label={t('optionalReason')}
          button={{ label: t('remove'), variant: 'danger' }}
          onSubmit={(reason) => callServer('removeBooking', { bookingId, reason })}
          onClose={close}
        />
      )}
      {open === 'waive' && (
        <ReasonSheet
          title={t('waive')}
          message={t('waiveMessage')}
          label={t('reason')}
          button={{ label: t('waive') }}
          onSubmit={(reason) => callServer('waiveCharge', { bookingId, reason })}
          onClose={close}
        />
      )}
    </View>
  );
}
