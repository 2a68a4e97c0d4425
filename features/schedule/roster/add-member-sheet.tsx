import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { confirm } from '@/components/overlays/dialog';
import { Sheet } from '@/components/overlays/sheet';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { SearchField } from '@/components/patterns/search-field';
import { Avatar } from '@/components/primitives/avatar';
import { useAction } from '@/components/use-action';
import { useNewId } from '@/services/ids';
import { useServerAnswer } from '@/services/live/use-server-answer';
import { callServer } from '@/services/server';

interface AddMemberProps {
  classId: string;
  onClose: () => void;
}

function MemberSearch({ classId, onClose }: AddMemberProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const sheetId = useNewId();
  const [typed, setTyped] = useState('');
  const query = typed.trim();
  const found = useServerAnswer('findMembers', query.length < 2 ? null : { query });
  const add = useAction(async (memberId: string, name: string) => {
    if (
      !(await confirm({
        title: t('roster.addTitle', { name }),
        message: t('roster.addMessage'),
        confirmLabel: t('common:add'),
      }))
    )
      return;
    await callServer('bookMember', { bookingId: `${sheetId}-${memberId}`, classId, memberId });
    onClose();
  }, 'inPlace');

  return (
    <View className="min-h-80 gap-3">
      <SearchField label={t('roster.search')} value={typed} onChange={setTyped} />
      <Notice tone="danger" message={add.error} />
      {query.length < 2 ? (
        <Notice message={t('roster.searchHint')} />
      ) : (
        <Loaded live={found} skeleton={[64]}>
          {(members) =>
            members.length === 0 ? (
              <Notice message={t('roster.noMatch')} />
            ) : (
              <RowGroup>
                {members.map(({ id, name }) => (
                  <Row
                    key={id}
                    title={name}
                    leading={<Avatar name={name} />}
                    onPress={() => add.run(id, name)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      )}
    </View>
  );
}

export function AddMemberSheet({
  title,
  ...search
}: AddMemberProps & { title: string }): ReactElement {
  return (
    <Sheet title={title} onClose={search.onClose}>
      <MemberSearch {...search} />
    </Sheet>
  );
}
