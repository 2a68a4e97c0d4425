import { useEffect } from 'react';
import { create } from 'zustand';

import type { WorkoutLog } from '@/domain/programs/records';
import { logOf, type Workout } from '@/domain/programs/workout';
import { saveRecord } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';
import { loadValue, saveValue, storageKey } from '@/services/storage';

interface WorkoutState {
  /** Whose state has been read from the device. */
  memberId?: string;
  workout: Workout | null;
  activeMs: number;
}

const NO_WORKOUT = { workout: null, activeMs: 0 };

const useStore = create<WorkoutState>(() => NO_WORKOUT);

const keyFor = (memberId: string): string => storageKey('workout', memberId, 'running');

/** Every change goes to the device, so that a killed app loses nothing. */
function store(changes: Partial<WorkoutState>): void {
  useStore.setState(changes);
  const { memberId, ...state } = useStore.getState();
  if (!memberId) return;
  saveValue(keyFor(memberId), state).catch((error: unknown) => {
    console.warn('The running workout could not be saved.', error);
  });
}

async function restore(memberId: string): Promise<void> {
  const stored = await loadValue<WorkoutState>(keyFor(memberId));
  if (useStore.getState().memberId !== memberId)
    useStore.setState({ ...NO_WORKOUT, ...stored, memberId });
}

/** Null if there is none; undefined until the device has been read. */
export function useRunningWorkout(): Workout | null | undefined {
  const { id } = useProfile();
  useEffect(() => void restore(id), [id]);
  return useStore((state) => (state.memberId === id ? state.workout : undefined));
}

export function useActiveSeconds(): number {
  return useStore((state) => Math.floor(state.activeMs / 1000));
}

export function startWorkout(workout: Workout): void {
  store({ memberId: workout.memberId, workout, activeMs: 0 });
}

export function changeWorkout(change: (workout: Workout) => Workout): void {
  const { workout } = useStore.getState();
  if (workout) store({ workout: change(workout) });
}

export function addActiveTime(ms: number): void {
  const { workout, activeMs } = useStore.getState();
  if (workout && ms > 0) store({ activeMs: activeMs + ms });
}

/** The log has the workout's id, so finishing again after a crash adds nothing. */
export async function finishWorkout(): Promise<WorkoutLog | null> {
  const { workout, activeMs } = useStore.getState();
  const log = workout && logOf(workout, activeMs, new Date());
  if (log) await saveRecord('workoutLogs', log);
  store(NO_WORKOUT);
  return log;
}
