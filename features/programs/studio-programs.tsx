import { mdiFilterOutline } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '@/components/patterns/chip-row';
import { EmptyState } from '@/components/patterns/empty-state';
import { Button } from '@/components/primitives/button';
import { Chip } from '@/components/primitives/chip';
import { type Discipline, DISCIPLINES, type Level, LEVELS } from '@/domain/programs/records';

import { ProgramGrid } from './program-grid';
import type { Catalogue } from './use-catalogue';

const PAGE = 20;

export function StudioPrograms({ studio, movements }: Catalogue): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const [{ discipline, level }, setFilter] = useState<{ discipline?: Discipline; level?: Level }>(
    {},
  );
  const [shown, setShown] = useState(PAGE);
  const found = studio.filter(
    (program) =>
      (!discipline || program.discipline === discipline) && (!level || program.level === level),
  );
  return (
    <>
      <ChipRow>
        {DISCIPLINES.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`disciplines.${option}`)}
            selected={option === discipline}
            onPress={() =>
              setFilter({ level, discipline: option === discipline ? undefined : option })
            }
          />
        ))}
        <View className="my-2.5 w-px bg-muted opacity-40" />
        {LEVELS.map((option) => (
          <Chip
            key={option}
            role="checkbox"
            label={t(`levels.${option}`)}
            selected={option === level}
            onPress={() => setFilter({ discipline, level: option === level ? undefined : option })}
          />
        ))}
      </ChipRow>
      <ProgramGrid programs={found.slice(0, shown)} movements={movements} />
      {found.length === 0 && (
        <EmptyState
          icon={mdiFilterOutline}
          title={t('list.noMatch')}
          hint={t('list.noMatchHint')}
          action={{ label: t('showAll'), onPress: () => setFilter({}) }}
        />
      )}
      {found.length > shown && (
        <Button
          variant="link"
          label={t('common:showMore')}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </>
  );
}
