import { mdiClockOutline, mdiPoll } from '@mdi/js';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Text } from '@/components/primitives/text';
import { surveyLink } from '@/domain/news/links';
import type { Answers, Question, Survey, SurveyResponse } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';
import { useParams } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { ChoiceList } from './choice-list';
import { SurveyForm } from './survey-form';
import { QuestionCard, SurveyHero, WrittenAnswer } from './survey-parts';
import { useNewsDates } from './use-news-dates';
import { useOwnResponses } from './use-surveys';
import { markReadByLink } from '../inbox/inbox-source';

function GivenAnswer({
  question,
  answers,
}: {
  question: Question;
  answers: Answers;
}): ReactElement {
  const { t } = useTranslation('news');
  const answer = answers[question.id];
  if (!answer) return <Text color="muted">{t('survey.noAnswer')}</Text>;
  return typeof answer === 'string' ? (
    <WrittenAnswer text={answer} />
  ) : (
    <ChoiceList question={question} chosen={answer} />
  );
}

function Submitted({
  survey,
  response,
}: {
  survey: Survey;
  response: SurveyResponse;
}): ReactElement {
  const { t } = useTranslation('news');
  const when = useFormat().date(studioDate(response.submittedAt), 'long');
  return (
    <>
      <SurveyHero
        survey={survey}
        status={t('survey.submitted')}
        detail={t('survey.submittedOn', { when })}
      />
      {survey.questions.map((question) => (
        <QuestionCard key={question.id} survey={survey} question={question}>
          <GivenAnswer question={question} answers={response.answers} />
        </QuestionCard>
      ))}
    </>
  );
}

function Missed({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation('news');
  const dates = useNewsDates();
  return (
    <>
      <SurveyHero survey={survey} status={t('survey.closed')} detail={dates.closing(survey)} />
      <EmptyState
        icon={mdiPoll}
        secondIcon={mdiClockOutline}
        title={t('survey.missed.title')}
        hint={t('survey.missed.hint')}
      />
    </>
  );
}

export function SurveyScreen(): ReactElement {
  const { t } = useTranslation('news');
  const { surveyId } = useParams<'Survey'>();
  const userId = useProfile().id;
  const now = useNow();
  const live = combineLive({
    survey: useRecord('surveys', surveyId),
    responses: useOwnResponses([surveyId]),
  });
  useEffect(() => markReadByLink(userId, surveyLink(surveyId)), [userId, surveyId]);

  const survey = live.data?.survey;
  const response = live.data?.responses[0];
  if (survey && !response && isOpen(survey, now))
    return <SurveyForm key={`${survey.id} ${survey.revision}`} survey={survey} live={live} />;

  return (
    <Screen title={t('survey.title')}>
      <Loaded live={live} skeleton={[130, 220, 220]}>
        {() => {
          if (!survey) return <Gone />;
          return response ? (
            <Submitted survey={survey} response={response} />
          ) : (
            <Missed survey={survey} />
          );
        }}
      </Loaded>
    </Screen>
  );
}
