import { type WeekProgress, weekProgress } from '@/domain/programs/progress';
import type { WorkoutLog } from '@/domain/programs/records';
import { type CalendarDate, localDate, mondayOf, weekOf } from '@/domain/time/calendar-date';
import { type Live, mapLive } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';
import { useProfile } from '@/services/session/profile';

const RECENT = 30;
const MOST_IN_WEEK = 200;

/** Newest first. */
export function useRecentLogs(): Live<WorkoutLog[]> {
  return useCollection('workoutLogs', {
    where: [['memberId', '==', useProfile().id]],
    orderBy: ['finishedAt', 'desc'],
    limit: RECENT,
  });
}

/** Weeks that the recent logs cover need no read of their own, so they open offline too. */
export function useWeekProgress(anyDay: CalendarDate): Live<WeekProgress> {
  const { id } = useProfile();
  const recent = useRecentLogs();
  // A deletion made offline leaves a full list short, so a long list is never taken for the whole.
  const oldest = recent.data && recent.data.length > RECENT / 2 ? recent.data.at(-1) : undefined;
  const covered = !oldest || localDate(oldest.finishedAt) < mondayOf(anyDay);
  const older = useCollection(
    'workoutLogs',
    covered
      ? null
      : {
          where: [
            ['memberId', '==', id],
            ['date', 'in', weekOf(anyDay)],
          ],
          limit: MOST_IN_WEEK,
        },
  );
  return mapLive(covered ? recent : older, (logs) => weekProgress(anyDay, logs));
}
