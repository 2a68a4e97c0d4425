import { useNavigation } from '@react-navigation/native';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentBadge } from '@/components/outbox/unsent-badge';
import { useCramped } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { TouchableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import type { Program } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import { MovementPicture } from '../movements/movement-picture';
import type { MovementsById } from '../movements/use-movements';

const LEVEL_TONES = { beginner: 'brand', intermediate: 'amber', advanced: 'clay' } as const;

export function ProgramBadges({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation('programs');
  const { id, level, archived } = program;
  return (
    <>
      {level && <Badge label={t(`levels.${level}`)} tone={LEVEL_TONES[level]} />}
      {archived && <Badge label={t('archive.archived')} tone="muted" />}
      <UnsentBadge collection="programs" ids={[id]} />
    </>
  );
}

function ProgramCard({
  program,
  movements,
}: {
  program: Program;
  movements: MovementsById;
}): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const name = useFormat().content(program.name);
  const outline = `${t(`disciplines.${program.discipline}`)} · ${t('days', { count: program.days.length })}`;
  return (
    <TouchableCard
      flush
      label={compact([
        name,
        outline,
        program.level && t(`levels.${program.level}`),
        program.archived && t('archive.archived'),
      ]).join(', ')}
      onPress={() => navigation.navigate('Program', { programId: program.id })}
      className="grow"
    >
      <MovementPicture movement={movements[program.coverMovementId]} size="card" />
      <View className="grow gap-2 p-3">
        <View className="grow">
          <Text variant="strong" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="muted">
            {outline}
          </Text>
        </View>
        <View className="flex-row flex-wrap gap-1.5">
          <ProgramBadges program={program} />
        </View>
      </View>
    </TouchableCard>
  );
}

export function ProgramGrid({
  programs,
  movements,
}: {
  programs: Program[];
  movements: MovementsById;
}): ReactElement {
  const columns = useCramped() ? 1 : 2;
  return (
    <>
      {chunk(programs, columns).map((row, index) => (
        <View key={index} className="flex-row gap-3">
          {row.map((program) => (
            <View key={program.id} className="flex-1">
              <ProgramCard program={program} movements={movements} />
            </View>
          ))}
          {row.length < columns && <View className="flex-1" />}
        </View>
      ))}
    </>
  );
}
