import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { DownloadDataRow } from './data-rows';
import { deleteOwnAccount } from './delete-own-account';
import { DeletionSummary } from './deletion-summary';

interface DeletionProps {
  title: string;
  userId: string;
  onDelete: () => Promise<void>;
}

function Deletion({
  title,
  userId,
  onDelete,
  children,
}: PropsWithChildren<DeletionProps>): ReactElement {
  const { t } = useTranslation('account');
  const live = useRecord('users', userId);
  const { run, busy, error } = useAction(async () => {
    const confirmed = await confirm({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage', { email: live.data?.email }),
      confirmLabel: t('deletion.confirm'),
      destructive: true,
    });
    if (!confirmed) return;
    await onDelete();
    showToast(t('deletion.done'));
  }, 'inPlace');

  const footer = live.data && (
    <>
      <Notice tone="danger" message={error} />
      <Button variant="danger" label={title} busy={busy} onPress={run} />
    </>
  );
  return (
    <Screen title={title} subtitle={live.data?.email} footer={footer}>
      <Loaded live={live}>{(user) => (user ? <DeletionSummary user={user} /> : <Gone />)}</Loaded>
      {children}
    </Screen>
  );
}

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { id } = useProfile();
  return (
    <Deletion title={t('deletion.mine')} userId={id} onDelete={() => deleteOwnAccount(id)}>
      <RowGroup caption={t('deletion.keepCopy')}>
        <DownloadDataRow />
      </RowGroup>
    </Deletion>
  );
}

export function DeleteMemberScreen(): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { memberId } = useParams<'DeleteMember'>();
  const isOwn = useProfile().id === memberId;
  const deleteMember = async (): Promise<void> => {
    await callServer('deleteMember', { memberId });
    navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Members' }));
  };
  if (isOwn) return <DeleteAccountScreen />;
  return <Deletion title={t('deletion.theirs')} userId={memberId} onDelete={deleteMember} />;
}
