import type { Survey, SurveyResponse } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { useNow } from '@/services/clock';
import type { Live } from '@/services/live/live';
import { useCollection } from '@/services/live/use-live';
import { useProfile } from '@/services/session/profile';

/** Surveys are put to members only; staff find none here. */
export function useRecentSurveys(): Live<Survey[]> {
  const isMember = useProfile().role === 'member';
  return useCollection('surveys', isMember ? { orderBy: ['closesAt', 'desc'], limit: 10 } : null);
}

export function useOwnResponses(surveyIds: string[]): Live<SurveyResponse[]> {
  const memberId = useProfile().id;
  return useCollection(
    'surveyResponses',
    surveyIds.length === 0
      ? null
      : {
          where: [
            ['memberId', '==', memberId],
            ['surveyId', 'in', surveyIds],
          ],
        },
  );
}

/** Of the two surveys that close last, the more urgent one that is open and not yet answered. */
export function useWaitingSurvey(): Survey | undefined {
  const now = useNow();
  const { data = [] } = useCollection('surveys', { orderBy: ['closesAt', 'desc'], limit: 2 });
  const open = data.filter((survey) => isOpen(survey, now));
  const responses = useOwnResponses(open.map(({ id }) => id)).data;
  return open.filter(({ id }) => responses?.every(({ surveyId }) => surveyId !== id)).at(-1);
}
