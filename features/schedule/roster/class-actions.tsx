import { mdiAccountSwitch, mdiCalendarRemove, mdiPencil } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Text } from '@/components/primitives/text';
import { bookingContracts } from '@/domain/booking/contracts';
import type { ClassSession } from '@/domain/booking/records';
import { endOf } from '@/domain/booking/slots';
import { useNow } from '@/services/clock';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { detailsOf } from '../editor/class-details';
import { ScopeField } from '../editor/scope-field';
import { SuccessorSheet } from '../successor-sheet';

function CancelClassSheet({
  session,
  onClose,
}: {
  session: ClassSession;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('schedule');
  const form = useSchemaForm({
    schema: bookingContracts.cancelClass.input,
    defaults: { classId: session.id, scope: 'one', reason: '' },
    onSubmit: (input) => callServer('cancelClass', input).then(onClose),
  });
  return (
    <FormSheet
      title={t('cancel.open')}
      form={form}
      button={{ label: t('cancel.open'), variant: 'danger' }}
      onClose={onClose}
    >
      <Text color="muted">{t('cancel.message')}</Text>
      {session.seriesId !== null && <ScopeField control={form.control} name="scope" />}
      <TextField
        control={form.control}
        name="reason"
        label={t('roster.optionalReason')}
        multiline
      />
    </FormSheet>
  );
}

export function ClassActions({ session }: { session: ClassSession }): ReactElement | null {
  const { t } = useTranslation(['schedule', 'common']);
  const { navigate } = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const isOver = endOf(session) <= useNow();
  const [open, setOpen] = useState<'substitute' | 'cancel'>();
  const close = (): void => setOpen(undefined);
  const classId = session.id;
  if (isOver && !isAdmin) return null;

  return (
    <>
      <RowGroup>
        {isAdmin && (
          <Row
            icon={mdiPencil}
            title={t('roster.edit')}
            onPress={() => navigate('ClassEditor', { classId })}
          />
        )}
        {isAdmin && (
          <Row
            icon={mdiAccountSwitch}
            tone="water"
            title={t('roster.substitute')}
            onPress={() => setOpen('substitute')}
          />
        )}
        <Row
          icon={mdiCalendarRemove}
          tone="danger"
          title={t('cancel.open')}
          onPress={() => setOpen('cancel')}
        />
      </RowGroup>
      {open === 'cancel' && <CancelClassSheet session={session} onClose={close} />}
      {open === 'substitute' && (
        <SuccessorSheet
          title={t('roster.substitute')}
          message={t('roster.substituteHint')}
          confirmLabel={t('common:save')}
          currentId={session.instructorId}
          onChoose={(instructorId) =>
            callServer('updateClass', {
              ...detailsOf(session),
              classId,
              scope: 'one',
              instructorId,
            })
          }
          onClose={close}
        />
      )}
    </>
  );
}
