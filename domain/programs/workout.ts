import sumBy from 'lodash/sumBy';
import union from 'lodash/union';
import without from 'lodash/without';

import type { Program, ProgramItem, WorkoutLog } from './records';
import { DAY_MS, localDate, MINUTE_MS } from '../time/calendar-date';

export interface WorkoutStep extends ProgramItem {
  /** The sets marked done, counted from 0. */
  done: number[];
}

/** A workout under way. It has its own copy of the day, so editing the program cannot upset it. */
export interface Workout extends Pick<
  WorkoutLog,
  'id' | 'memberId' | 'programId' | 'programName' | 'dayIndex' | 'startedAt'
> {
  steps: WorkoutStep[];
  position: number;
  lastSetAt: Date;
}

export function beginWorkout(
  program: Program,
  start: Pick<Workout, 'id' | 'memberId' | 'dayIndex' | 'startedAt'>,
): Workout {
  return {
    ...start,
    programId: program.id,
    programName: program.name,
    steps: (program.days[start.dayIndex]?.items ?? []).map((item) => ({ ...item, done: [] })),
    position: 0,
    lastSetAt: start.startedAt,
  };
}

function withDone(workout: Workout, change: (done: number[]) => number[]): Workout {
  const steps = workout.steps.map((step, position) =>
    position === workout.position ? { ...step, done: change(step.done) } : step,
  );
  return { ...workout, steps };
}

export function completeSet(workout: Workout, set: number, now: Date): Workout {
  return { ...withDone(workout, (done) => union(done, [set])), lastSetAt: now };
}

export function undoSet(workout: Workout, set: number): Workout {
  return withDone(workout, (done) => without(done, set));
}

export function countSets({ steps }: Workout): Pick<WorkoutLog, 'completedSets' | 'totalSets'> {
  return {
    completedSets: sumBy(steps, (step) => step.done.length),
    totalSets: sumBy(steps, 'sets'),
  };
}

/** One that was only opened and closed again has nothing to resume. */
export function isUnderWay(workout: Workout): boolean {
  return workout.position > 0 || countSets(workout).completedSets > 0;
}

const LONGEST_TICK_MS = 5000;
const IDLE_AFTER_MS = 15 * MINUTE_MS;

/**
 * How much of the time between two ticks was exercise. A long gap means that the app was suspended
 * or the clock was set; a long wait since the last tap, that the phone was left lying on the mat.
 */
export function exercisedMs(lastTap: number, lastTick: number, now: number): number {
  const gap = now - lastTick;
  return gap > 0 && gap <= LONGEST_TICK_MS && now - lastTap <= IDLE_AFTER_MS ? gap : 0;
}

/** Null when no set was completed: such a workout does not count. */
export function logOf(workout: Workout, activeMs: number, now: Date): WorkoutLog | null {
  const { steps: _steps, position: _position, lastSetAt, ...start } = workout;
  const sets = countSets(workout);
  if (sets.completedSets === 0) return null;
  return {
    ...start,
    ...sets,
    date: localDate(lastSetAt),
    finishedAt: now > start.startedAt ? now : start.startedAt,
    activeSeconds: Math.round(Math.min(activeMs, DAY_MS) / 1000),
  };
}
