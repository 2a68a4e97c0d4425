import { mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { ShowMore } from '@/components/patterns/show-more';
import { Button } from '@/components/primitives/button';
import type { IconPath } from '@/components/primitives/icon';
import type { Pages } from '@/services/live/use-pages';

interface PublicationListProps<T> {
  kind: 'announcement' | 'survey';
  icon: IconPath;
  pages: Pages<T>;
  onAdd: () => void;
  children: (publication: T) => ReactElement;
}

export function PublicationList<T>({
  kind,
  icon,
  pages,
  onAdd,
  children,
}: PublicationListProps<T>): ReactElement {
  const { t } = useTranslation('news');
  return (
    <Screen
      title={t(`${kind}s`)}
      footer={<Button icon={mdiPlus} label={t(`${kind}Editor.add`)} onPress={onAdd} />}
    >
      <Loaded live={pages}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon={icon}
              title={t(`${kind}Editor.emptyTitle`)}
              hint={t(`${kind}Editor.emptyHint`)}
            />
          ) : (
            <RowGroup>{list.map(children)}</RowGroup>
          )
        }
      </Loaded>
      <ShowMore pages={pages} />
    </Screen>
  );
}
