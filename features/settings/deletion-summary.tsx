import {
  mdiAccountOutline,
  mdiCalendarRemoveOutline,
  mdiFileSign,
  mdiHistory,
  mdiNotebookOutline,
  mdiReceiptTextOutline,
} from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { sessionsLeft } from '@/domain/booking/sessions';
import type { User } from '@/domain/user';
import { useStudioToday } from '@/services/clock';
import { useCollection, useRecord } from '@/services/live/use-live';

const GROUPS = [
  {
    caption: 'goes',
    tone: 'clay',
    items: [
      ['profile', mdiAccountOutline],
      ['forms', mdiFileSign],
      ['bookings', mdiCalendarRemoveOutline],
      ['logs', mdiNotebookOutline],
    ],
  },
  {
    caption: 'stays',
    tone: 'muted',
    items: [
      ['payments', mdiReceiptTextOutline],
      ['history', mdiHistory],
    ],
  },
] as const;

/** What goes with an account and what stays. */
export function DeletionSummary({ user: { id, role } }: { user: User }): ReactElement {
  const { t } = useTranslation('account');
  const packages = useCollection('packages', { where: [['memberId', '==', id]] }).data;
  const count = sessionsLeft(packages ?? [], useStudioToday());
  const teaches = useRecord('instructors', role === 'member' ? null : id).data?.active;
  return (
    <>
      {count > 0 && <Notice tone="amber" message={t('deletion.sessionsLeft', { count })} />}
      {teaches && <Notice tone="amber" message={t('deletion.handOver')} />}
      {GROUPS.map(({ caption, tone, items }) => (
        <RowGroup key={caption} caption={t(`deletion.${caption}`)}>
          {items.map(([item, icon]) => (
            <Row
              key={item}
              icon={icon}
              tone={tone}
              title={t(`deletion.${item}`)}
              subtitle={t(`deletion.${item}Hint`)}
            />
          ))}
        </RowGroup>
      ))}
    </>
  );
}
