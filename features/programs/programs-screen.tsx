import { mdiClipboardListOutline, mdiPlayBoxMultipleOutline, mdiPlus, mdiYoga } from '@mdi/js';
import { type NavigationProp, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedWrites } from '@/components/outbox/refused-writes';
import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Segmented } from '@/components/primitives/segmented';
import { useAction } from '@/components/use-action';
import { combineLive } from '@/services/live/live';
import { type TabParams, useParams } from '@/services/navigation';

import { NextWorkout } from './next-workout';
import { ProgramGrid } from './program-grid';
import { requireRoomBeside } from './program-source';
import { StudioPrograms } from './studio-programs';
import { type Catalogue, useCatalogue } from './use-catalogue';
import { ThisWeekCard } from '../workout/this-week-card';
import { useRecentLogs } from '../workout/use-workout-logs';

const VIEWS = ['studio', 'mine'] as const;

function Shelf({
  view,
  catalogue,
}: {
  view: (typeof VIEWS)[number];
  catalogue: Catalogue;
}): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const { run } = useAction(async () => {
    requireRoomBeside(catalogue.mine);
    navigation.navigate('ProgramEditor');
  });
  const create = { label: t('editor.new'), icon: mdiPlus, onPress: run };

  if (catalogue[view].length === 0) {
    const text = view === 'mine' ? 'list.noneOwn' : 'list.noStudio';
    return (
      <EmptyState
        icon={mdiClipboardListOutline}
        secondIcon={mdiYoga}
        title={t(text)}
        hint={t(`${text}Hint`)}
        action={create}
      />
    );
  }
  if (view === 'studio') return <StudioPrograms {...catalogue} />;
  return (
    <>
      <Button variant="soft" compact {...create} />
      <ProgramGrid programs={catalogue.mine} movements={catalogue.movements} />
    </>
  );
}

export function ProgramsScreen(): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const { navigate } = useNavigation();
  const { setParams } = useNavigation<NavigationProp<TabParams, 'Programs'>>();
  const view = useParams<'Programs'>()?.view === 'mine' ? 'mine' : 'studio';
  const live = combineLive({ catalogue: useCatalogue(), logs: useRecentLogs() });
  return (
    <Screen
      title={t('common:tabs.Programs')}
      actions={
        <IconButton
          icon={mdiPlayBoxMultipleOutline}
          label={t('library.title')}
          onPress={() => navigate('Movements')}
        />
      }
    >
      <RefusedWrites collections={['programs', 'workoutLogs']} />
      <Loaded live={live} skeleton={[172, 76, 44, 200]}>
        {({ catalogue, logs }) => (
          <>
            <NextWorkout catalogue={catalogue} logs={logs} />
            <ThisWeekCard onPress={() => navigate('Progress')} />
            <Segmented
              options={VIEWS.map((value) => ({ value, label: t(`list.${value}`) }))}
              value={view}
              onChange={(chosen) => setParams({ view: chosen })}
            />
            <Shelf view={view} catalogue={catalogue} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
