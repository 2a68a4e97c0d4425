import { mdiPlay } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/primitives/button';
import { nextDayIndex } from '@/domain/programs/program';
import type { Program } from '@/domain/programs/records';

import { useStartWorkout } from '../workout/use-start-workout';
import { useRecentLogs } from '../workout/use-workout-logs';

export function StartDayButton({
  program,
  dayIndex,
}: {
  program: Program;
  dayIndex: number;
}): ReactElement {
  const { t } = useTranslation('programs');
  const { paused, start } = useStartWorkout();
  const resumes = paused?.programId === program.id && paused.dayIndex === dayIndex;
  const label = t(resumes ? 'resume' : 'start');
  return (
    <Button
      variant="soft"
      compact
      icon={mdiPlay}
      label={label}
      spokenLabel={`${t('day', { number: dayIndex + 1 })}: ${label}`}
      onPress={() => start(program, dayIndex)}
    />
  );
}

export function StartNextButton({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation('programs');
  const { paused, start } = useStartWorkout();
  const logs = useRecentLogs();
  const resumes = paused?.programId === program.id;
  const dayIndex = resumes ? paused.dayIndex : nextDayIndex(program, logs.data ?? []);
  return (
    <Button
      icon={mdiPlay}
      label={t(resumes ? 'resumeDay' : 'startDay', { number: dayIndex + 1 })}
      busy={!logs.data && !logs.trouble}
      onPress={() => start(program, dayIndex)}
    />
  );
}
