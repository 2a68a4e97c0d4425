import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Notice } from '@/components/patterns/notice';
import { RowGroup, SwitchRow } from '@/components/patterns/rows';
import { roleSchema, teaches } from '@/domain/studio/people';
import type { User } from '@/domain/user';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { RoleField } from './person-fields';
import { HandOverSheet } from '../schedule/hand-over-sheet';

interface RoleSheetProps {
  person: User;
  teachesNow: boolean;
  onClose: () => void;
}

export function RoleSheet({ person, teachesNow, onClose }: RoleSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const isSelf = useProfile().id === person.id;
  const [handingOver, setHandingOver] = useState(false);
  const form = useSchemaForm({
    schema: roleSchema,
    defaults: { role: person.role, alsoTeaches: teachesNow },
    onSubmit: (chosen) => callServer('changeRole', { ...chosen, userId: person.id }).then(onClose),
  });
  const { control } = form;
  const role = useWatch({ control, name: 'role' });
  const { value: alsoTeaches, onChange } = useController({ control, name: 'alsoTeaches' }).field;

  const resume = (): void => setHandingOver(false);
  if (handingOver)
    return <HandOverSheet from={person} onHandedOver={form.submit} onClose={resume} />;
  return (
    <FormSheet title={t('role.change')} form={form} onClose={onClose}>
      <RoleField control={control} />
      {role === 'admin' && (
        <RowGroup>
          <SwitchRow
            title={t('role.alsoTeaches')}
            subtitle={t('role.alsoTeachesHint')}
            on={alsoTeaches}
            onChange={onChange}
          />
        </RowGroup>
      )}
      {teachesNow && !teaches({ role, alsoTeaches }) && (
        <Notice
          tone="amber"
          message={t('role.stopsTeaching')}
          action={{ label: t('role.handOver'), onPress: () => setHandingOver(true) }}
        />
      )}
      {person.role === 'member' && role !== 'member' && (
        <Notice tone="amber" message={t('role.losesBookings')} />
      )}
      {isSelf && role !== 'admin' && <Notice tone="amber" message={t('role.losesAccess')} />}
    </FormSheet>
  );
}
