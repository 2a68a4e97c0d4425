import {
  mdiAccountKey,
  mdiAccountSwitch,
  mdiBell,
  mdiClockOutline,
  mdiDeleteOutline,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { Row, RowGroup } from '@/components/patterns/rows';
import type { Instructor } from '@/domain/booking/records';
import type { User } from '@/domain/user';
import { useProfile } from '@/services/session/profile';

import { RoleSheet } from './role-sheet';
import { MessageSheet } from '../inbox/message-sheet';
import { HandOverSheet } from '../schedule/hand-over-sheet';

interface AccountRowsProps {
  person: User;
  instructor: Instructor | null;
}

export function AccountRows({ person, instructor }: AccountRowsProps): ReactElement {
  const { t } = useTranslation(['studio', 'common', 'inbox']);
  const { navigate } = useNavigation();
  const isSelf = useProfile().id === person.id;
  const [sheet, setSheet] = useState<'role' | 'message' | 'handOver'>();
  const close = (): void => setSheet(undefined);

  return (
    <>
      {instructor?.active && (
        <RowGroup caption={t('person.teaching')}>
          <Row
            icon={mdiClockOutline}
            title={t('person.hours')}
            subtitle={t(instructor.workingHours.length > 0 ? 'person.hoursHint' : 'person.noHours')}
            onPress={() => navigate('WorkingHours', { instructorId: person.id })}
          />
          <Row
            icon={mdiAccountSwitch}
            title={t('person.handOver')}
            subtitle={t('person.handOverHint')}
            onPress={() => setSheet('handOver')}
          />
        </RowGroup>
      )}
      <RowGroup caption={t('person.account')}>
        {!isSelf && (
          <Row
            icon={mdiBell}
            tone="amber"
            title={t('inbox:message.open')}
            onPress={() => setSheet('message')}
          />
        )}
        <Row
          icon={mdiAccountKey}
          tone="water"
          title={t('role.title')}
          value={t(`common:roles.${person.role}`)}
          onPress={() => setSheet('role')}
        />
        <Row
          icon={mdiDeleteOutline}
          tone="danger"
          title={t('person.delete')}
          onPress={() =>
            isSelf ? navigate('DeleteAccount') : navigate('DeleteMember', { memberId: person.id })
          }
        />
      </RowGroup>
      {sheet === 'role' && (
        <RoleSheet person={person} teachesNow={instructor?.active ?? false} onClose={close} />
      )}
      {sheet === 'message' && <MessageSheet user={person} onClose={close} />}
      {sheet === 'handOver' && (
        <HandOverSheet
          from={person}
          onHandedOver={() => showToast(t('person.handedOver'))}
          onClose={close}
        />
      )}
    </>
  );
}
