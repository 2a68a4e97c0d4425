import { mdiPencilOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { IconButton } from '@/components/primitives/icon-button';
import { combineLive } from '@/services/live/live';
import { useCollection, useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';

import { AccountRows } from './account-rows';
import { EditPersonSheet } from './edit-person-sheet';
import { MemberRecords } from './member-records';
import { PersonCard } from './person-card';

export function MemberScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { memberId } = useParams<'Member'>();
  const [editing, setEditing] = useState(false);
  const file = combineLive({
    person: useRecord('users', memberId),
    instructor: useRecord('instructors', memberId),
    packages: useCollection('packages', {
      where: [['memberId', '==', memberId]],
      orderBy: ['endDate', 'desc'],
      limit: 120,
    }),
    unpaid: useCollection('installments', {
      where: [
        ['memberId', '==', memberId],
        ['paidAt', '==', null],
      ],
    }),
  });
  const shown = file.data?.person;

  return (
    <Screen
      title={t(`common:roles.${shown?.role ?? 'member'}`)}
      actions={
        shown && (
          <IconButton
            icon={mdiPencilOutline}
            label={t('person.edit')}
            onPress={() => setEditing(true)}
          />
        )
      }
    >
      <Loaded live={file} skeleton={[168, 44, 128, 120]}>
        {({ person, instructor, packages, unpaid }) => {
          if (!person) return <Gone />;
          const account = <AccountRows person={person} instructor={instructor} />;
          return (
            <>
              <PersonCard person={person} />
              {person.role === 'member' || packages.length > 0 ? (
                <MemberRecords member={person} packages={packages} unpaid={unpaid}>
                  {account}
                </MemberRecords>
              ) : (
                account
              )}
              {editing && <EditPersonSheet person={person} onClose={() => setEditing(false)} />}
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}
