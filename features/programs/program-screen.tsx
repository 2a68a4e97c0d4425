import { mdiPencil } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import type { Program } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';
import { useParams } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { DayHeading, type DayHeadingProps } from './day-heading';
import { CopyButton, DeleteButton } from './own-program-buttons';
import { ProgramBadges } from './program-grid';
import { StartDayButton, StartNextButton } from './start-buttons';
import { type Catalogue, findProgram, useCatalogue } from './use-catalogue';
import { ArchiveButton } from '../movements/archive-button';
import { MovementPicture } from '../movements/movement-picture';
import { MovementRow } from '../movements/movement-row';
import { useDose } from '../movements/use-dose';

function Day({ day, movements, action }: DayHeadingProps): ReactElement {
  const { navigate } = useNavigation();
  const doseOf = useDose();
  return (
    <>
      <DayHeading day={day} movements={movements} action={action} />
      <RowGroup>
        {day.items.map((item, index) => {
          const movement = movements[item.movementId];
          return (
            movement && (
              <MovementRow
                key={index}
                movement={movement}
                subtitle={doseOf(item, movement)}
                onPress={() => navigate('Movement', { movementId: movement.id })}
              />
            )
          );
        })}
      </RowGroup>
    </>
  );
}

function Plan({ program, mine, movements }: { program: Program } & Catalogue): ReactElement {
  const { t } = useTranslation('programs');
  const description = useFormat().content(program.description);
  const isMember = useProfile().role === 'member';
  const isOwn = program.ownerId !== null;
  return (
    <>
      <Card flush>
        <MovementPicture movement={movements[program.coverMovementId]} size="full" />
      </Card>
      <View className="flex-row flex-wrap gap-1.5">
        {isOwn && <Badge label={t('detail.own')} tone="water" />}
        <ProgramBadges program={program} />
        <Badge label={t(`disciplines.${program.discipline}`)} tone="muted" />
        <Badge label={t('days', { count: program.days.length })} tone="muted" />
      </View>
      {description ? <Text color="muted">{description}</Text> : null}
      {isMember && !isOwn && <CopyButton program={program} mine={mine} />}
      {program.days.map((day) => (
        <Day
          key={day.dayIndex}
          day={day}
          movements={movements}
          action={isMember && <StartDayButton program={program} dayIndex={day.dayIndex} />}
        />
      ))}
      {isOwn && <DeleteButton program={program} />}
    </>
  );
}

export function ProgramScreen(): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const { navigate } = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  const { programId } = useParams<'Program'>();
  const live = useCatalogue();
  const program = live.data && findProgram(live.data, programId);
  return (
    <Screen
      title={program ? format.content(program.name) : t('common:tabs.Programs')}
      actions={
        program &&
        (isAdmin || program.ownerId !== null) && (
          <IconButton
            icon={mdiPencil}
            label={t('editor.edit')}
            onPress={() => navigate('ProgramEditor', { programId })}
          />
        )
      }
      footer={
        program &&
        (isAdmin ? (
          <ArchiveButton collection="programs" record={program} />
        ) : (
          <StartNextButton program={program} />
        ))
      }
    >
      <Loaded live={live} skeleton={[200, 72, 280]}>
        {(catalogue) =>
          program ? <Plan key={programId} program={program} {...catalogue} /> : <Gone />
        }
      </Loaded>
    </Screen>
  );
}
