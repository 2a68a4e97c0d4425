import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CollectionName } from '@/domain/collections';
import { useSendState } from '@/services/outbox/use-send-state';

import { Badge } from '../primitives/badge';

interface UnsentBadgeProps {
  collection: CollectionName;
  ids: readonly string[];
  className?: string;
}

/** Marks records that are so far only on this device. Once they are sent it draws nothing. */
export function UnsentBadge({ collection, ids, className }: UnsentBadgeProps): ReactElement | null {
  const { t } = useTranslation('nutrition');
  const state = useSendState(collection, ids);
  if (state === 'sent') return null;
  return (
    <Badge
      label={t(`outbox.${state}`)}
      tone={state === 'refused' ? 'danger' : 'amber'}
      className={className}
    />
  );
}
