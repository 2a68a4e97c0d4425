import { useState } from 'react';

export interface Timer {
  /** The position of the step that started it. */
  step: number;
  seconds: number;
  endsAt: number;
  /** The seconds that were left when it was paused. */
  pausedWith?: number;
}

export interface Timers {
  all: Timer[];
  start(step: number, seconds: number): void;
  pause(timer: Timer, secondsLeft: number): void;
  resume(timer: Timer): void;
  stop(timer: Timer): void;
}

const inSeconds = (seconds: number): number => Date.now() + seconds * 1000;

/** Several can run at once, and each keeps running while the cook moves between steps. */
export function useTimers(): Timers {
  const [all, setAll] = useState<Timer[]>([]);
  const change = (timer: Timer, changes: Partial<Timer>): void =>
    setAll(all.map((other) => (other === timer ? { ...timer, ...changes } : other)));
  return {
    all,
    start: (step, seconds) => setAll([...all, { step, seconds, endsAt: inSeconds(seconds) }]),
    pause: (timer, secondsLeft) => change(timer, { pausedWith: secondsLeft }),
    resume: (timer) =>
      change(timer, { endsAt: inSeconds(timer.pausedWith ?? 0), pausedWith: undefined }),
    stop: (timer) => setAll(all.filter((other) => other !== timer)),
  };
}
