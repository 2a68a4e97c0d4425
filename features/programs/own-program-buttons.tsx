import { mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { Program } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';
import { useNewId } from '@/services/ids';
import { deleteRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';

import { saveOwnProgram } from './program-source';

export function CopyButton({ program, mine }: { program: Program; mine: Program[] }): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const member = useProfile();
  const id = useNewId();
  const { run } = useAction(async () => {
    await saveOwnProgram(member.id, { ...program, id }, mine);
    navigation.dispatch(StackActions.replace('Program', { programId: id }));
    showToast(t('detail.copied'));
  });
  return (
    <Button
      variant="outline"
      compact
      icon={mdiContentCopy}
      label={t('detail.copy')}
      onPress={run}
    />
  );
}

export function DeleteButton({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const navigation = useNavigation();
  const name = useFormat().content(program.name);
  const { run } = useAction(async () => {
    const agreed = await confirm({
      title: t('detail.deleteTitle', { name }),
      message: t('detail.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!agreed) return;
    await deleteRecord('programs', program.id);
    navigation.goBack();
    showToast(t('detail.deleted'));
  });
  return (
    <Button
      variant="danger"
      compact
      icon={mdiTrashCanOutline}
      label={t('detail.delete')}
      onPress={run}
    />
  );
}
