import { AppState } from 'react-native';
import { create } from 'zustand';

import { type CalendarDate, localDate, MINUTE_MS } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';

const useClock = create<{ now: Date }>(() => ({ now: new Date() }));

/** Ticks on each full minute and on return to the app, so that "today" moves on at midnight. */
export function runClock(): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const tick = (): void => {
    clearTimeout(timer);
    useClock.setState({ now: new Date() });
    timer = setTimeout(tick, MINUTE_MS - (Date.now() % MINUTE_MS));
  };
  tick();
  const subscription = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useNow(): Date {
  return useClock((state) => state.now);
}

export function useStudioToday(): CalendarDate {
  return useClock((state) => studioDate(state.now));
}

export function useLocalToday(): CalendarDate {
  return useClock((state) => localDate(state.now));
}
