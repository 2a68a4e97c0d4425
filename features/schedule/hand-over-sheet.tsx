import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { callServer } from '@/services/server';

import { SuccessorSheet } from './successor-sheet';

interface HandOverSheetProps {
  from: { id: string; name: string };
  /** Whatever the coming classes stood in the way of. */
  onHandedOver: () => unknown;
  onClose: () => void;
}

export function HandOverSheet({ from, onHandedOver, onClose }: HandOverSheetProps): ReactElement {
  const { t } = useTranslation('schedule', { keyPrefix: 'handOver' });
  return (
    <SuccessorSheet
      title={t('title')}
      message={t('message', { name: from.name })}
      confirmLabel={t('confirm')}
      currentId={from.id}
      onChoose={(toInstructorId) =>
        callServer('handOverClasses', { fromInstructorId: from.id, toInstructorId }).then(
          onHandedOver,
        )
      }
      onClose={onClose}
    />
  );
}
