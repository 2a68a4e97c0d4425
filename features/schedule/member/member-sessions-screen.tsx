import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormSheet } from '@/components/forms/form-frames';
import { StepperField } from '@/components/forms/stepper-field';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import type { Package } from '@/domain/booking/records';
import { sessionsLeftIn } from '@/domain/booking/sessions';
import { reasonSchema } from '@/domain/input/schemas';
import { useNewId } from '@/services/ids';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { SessionLedger } from '../../booking/history/session-ledger';

const schema = z.object({ left: z.int(), reason: reasonSchema });

function CorrectionSheet({ sold, onClose }: { sold: Package; onClose: () => void }): ReactElement {
  const { t } = useTranslation('schedule');
  const correctionId = useNewId();
  const leftBefore = sessionsLeftIn(sold);
  const form = useSchemaForm({
    schema,
    defaults: { left: leftBefore, reason: '' },
    onSubmit: ({ left, reason }) =>
      callServer('correctSessions', {
        correctionId,
        packageId: sold.id,
        delta: leftBefore - left,
        reason,
      }).then(onClose),
  });
  const unchanged = useWatch({ control: form.control, name: 'left' }) === leftBefore;
  return (
    <FormSheet
      title={t('member.correct')}
      form={form}
      button={{ disabled: unchanged }}
      onClose={onClose}
    >
      <Text color="muted">{t('member.correctMessage')}</Text>
      <StepperField
        control={form.control}
        name="left"
        label={t('member.sessionsLeft')}
        min={0}
        max={sold.totalSessions}
      />
      <TextField control={form.control} name="reason" label={t('roster.reason')} multiline />
    </FormSheet>
  );
}

export function MemberSessionsScreen(): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'member' });
  const { memberId } = useParams<'MemberSessions'>();
  const [correcting, setCorrecting] = useState<Package>();
  return (
    <Screen title={t('sessions')} subtitle={useRecord('users', memberId).data?.name}>
      <SessionLedger
        memberId={memberId}
        actionFor={(sold) => (
          <Button compact variant="soft" label={t('correct')} onPress={() => setCorrecting(sold)} />
        )}
      />
      {correcting && <CorrectionSheet sold={correcting} onClose={() => setCorrecting(undefined)} />}
    </Screen>
  );
}
