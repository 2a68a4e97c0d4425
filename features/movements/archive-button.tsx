import { mdiArchiveArrowUpOutline, mdiArchiveOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { useAction } from '@/components/use-action';
import type { Movement, Program } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';
import { callServer } from '@/services/server';

const ACTIONS = { movements: 'setMovementArchived', programs: 'setProgramArchived' } as const;

interface ArchiveButtonProps {
  collection: keyof typeof ACTIONS;
  record: Movement | Program;
}

export function ArchiveButton({
  collection,
  record: { id, name, archived },
}: ArchiveButtonProps): ReactElement {
  const { t } = useTranslation('programs');
  const format = useFormat();
  const { run, busy } = useAction(async () => {
    const agreed =
      archived ||
      (await confirm({
        title: t('archive.title', { name: format.content(name) }),
        message: t(`archive.${collection}`),
        confirmLabel: t('archive.action'),
        destructive: true,
      }));
    if (!agreed) return;
    await callServer(ACTIONS[collection], { id, archived: !archived });
    showToast(t(archived ? 'archive.restored' : 'archive.archived'));
  });
  return (
    <Button
      variant="outline"
      label={t(archived ? 'archive.restore' : 'archive.action')}
      icon={archived ? mdiArchiveArrowUpOutline : mdiArchiveOutline}
      busy={busy}
      onPress={run}
    />
  );
}
