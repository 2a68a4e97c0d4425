import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Pages } from '@/services/live/use-pages';

import { Button } from '../primitives/button';

/** The end of a list that may go on. */
export function ShowMore({
  pages,
  label,
}: {
  pages: Pages<unknown>;
  label?: string;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!pages.hasMore) return null;
  return (
    <Button
      compact
      variant="outline"
      label={label ?? t('showMore')}
      busy={pages.loadingMore}
      onPress={pages.showMore}
    />
  );
}
