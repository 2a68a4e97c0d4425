import { useEffect } from 'react';

import { exercisedMs, type Workout } from '@/domain/programs/workout';

import { addActiveTime } from './workout-store';
import { useInView } from '../movements/use-in-view';

/** Counts time while the player is in view. Each tap changes `workout`, which shows someone is there. */
export function useExerciseClock(workout: Workout): void {
  const inView = useInView();
  useEffect(() => {
    if (!inView) return;
    const lastTap = Date.now();
    let lastTick = lastTap;
    const tick = (): void => {
      const now = Date.now();
      addActiveTime(exercisedMs(lastTap, lastTick, now));
      lastTick = now;
    };
    const timer = setInterval(tick, 1000);
    return () => {
      clearInterval(timer);
      tick();
    };
  }, [inView, workout]);
}
