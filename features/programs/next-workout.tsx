import { mdiPlay } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/patterns/hero';
import { Button, type ButtonProps } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import type { Localized } from '@/domain/localized';
import { currentProgram, nextDayIndex } from '@/domain/programs/program';
import type { Movement, WorkoutLog } from '@/domain/programs/records';
import { countSets } from '@/domain/programs/workout';
import { useFormat } from '@/localization/use-format';

import type { Catalogue } from './use-catalogue';
import { useDayOutline } from './use-day-outline';
import { MovementPicture } from '../movements/movement-picture';
import { useStartWorkout } from '../workout/use-start-workout';

interface InvitationProps {
  caption: string;
  name: Localized;
  detail: string;
  /** Showing their thumbnails also puts them on the device, ready for a workout offline. */
  lineup: (Movement | undefined)[];
  button: ButtonProps;
}

function Invitation({ caption, name, detail, lineup, button }: InvitationProps): ReactElement {
  const format = useFormat();
  return (
    <Hero>
      <View className="gap-0.5">
        <Text variant="label" color="on-hero">
          {caption}
        </Text>
        <Text variant="figure" color="on-hero" numberOfLines={2}>
          {format.content(name)}
        </Text>
        <Text color="on-hero">{detail}</Text>
      </View>
      <View className="-mr-[18px] flex-row gap-1.5 overflow-hidden">
        {lineup.map((movement, index) => (
          <MovementPicture key={index} movement={movement} className="h-9 w-14 rounded-lg" />
        ))}
      </View>
      <Button variant="onHero" icon={mdiPlay} {...button} />
    </Hero>
  );
}

/** One tap resumes the paused workout, or starts the next day of the current program. */
export function NextWorkout({
  catalogue: { mine, studio, movements },
  logs,
}: {
  catalogue: Catalogue;
  logs: WorkoutLog[];
}): ReactElement | null {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const { paused, start } = useStartWorkout();
  const program = currentProgram([...mine, ...studio], logs);
  const dayIndex = program ? nextDayIndex(program, logs) : 0;
  const items = paused?.steps ?? program?.days[dayIndex]?.items ?? [];
  const lineup = items.map(({ movementId }) => movements[movementId]);
  const outline = useDayOutline(items, movements);

  if (paused) {
    return (
      <Invitation
        caption={t('next.paused')}
        name={paused.programName}
        detail={t('setsDone', countSets(paused))}
        lineup={lineup}
        button={{
          label: t('resumeDay', { number: paused.dayIndex + 1 }),
          onPress: () => navigation.navigate('Workout'),
        }}
      />
    );
  }
  if (!program) return null;
  return (
    <Invitation
      caption={t(logs.length > 0 ? 'next.next' : 'next.first')}
      name={program.name}
      detail={outline}
      lineup={lineup}
      button={{
        label: t('startDay', { number: dayIndex + 1 }),
        onPress: () => start(program, dayIndex),
      }}
    />
  );
}
