import { mdiAlertCircle } from '@mdi/js';
import { CommonActions, useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { Segmented } from '@/components/primitives/segmented';
import type { Package } from '@/domain/booking/records';
import { amountOwed, installmentStatus } from '@/domain/studio/installment-status';
import type { Installment } from '@/domain/studio/records';
import type { User } from '@/domain/user';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useParams } from '@/services/navigation';

import { MemberPackages } from './member-packages';
import { MemberPayments } from './member-payments';
import { MemberDocuments } from '../documents/member-documents';

const VIEWS = ['overview', 'payments', 'documents'] as const;
export type MemberView = (typeof VIEWS)[number];

export interface MemberRecordsProps {
  member: User;
  packages: Package[];
  unpaid: Installment[];
}

/** Children end the overview. */
export function MemberRecords({
  children,
  ...records
}: PropsWithChildren<MemberRecordsProps>): ReactElement {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useStudioToday();
  const asked = useParams<'Member'>().view;
  const view = VIEWS.find((name) => name === asked) ?? 'overview';
  const show = (next: MemberView): void =>
    navigation.dispatch(CommonActions.setParams({ view: next }));
  const late = records.unpaid.filter((part) => installmentStatus(part, today) === 'overdue');

  return (
    <>
      <Segmented
        options={VIEWS.map((value) => ({ value, label: t(`person.views.${value}`) }))}
        value={view}
        onChange={show}
      />
      {view === 'overview' && (
        <>
          {late.length > 0 && (
            <Notice
              tone="danger"
              icon={mdiAlertCircle}
              message={t('overdue.amount', { amount: format.money(sumBy(late, amountOwed)) })}
              action={{ label: t('overdue.see'), onPress: () => show('payments') }}
            />
          )}
          <MemberPackages member={records.member} packages={records.packages} />
          {children}
        </>
      )}
      {view === 'payments' && <MemberPayments {...records} />}
      {view === 'documents' && <MemberDocuments memberId={records.member.id} />}
    </>
  );
}
