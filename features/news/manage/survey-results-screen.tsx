import { mdiClockOutline, mdiPencilOutline, mdiPoll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirm } from '@/components/overlays/dialog';
import { EmptyState, Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { useAction } from '@/components/use-action';
import { draftOf } from '@/domain/news/drafts';
import type { Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import { useRecord } from '@/services/live/use-live';
import { usePages } from '@/services/live/use-pages';
import { useServerAnswer } from '@/services/live/use-server-answer';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { QuestionCard, SurveyHero } from '../survey-parts';
import { useNewsDates } from '../use-news-dates';
import { VoteBars, WrittenAnswers } from './question-results';

function CloseButton({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation('news', { keyPrefix: 'results' });
  const close = useAction(async () => {
    const question = {
      title: t('closeTitle'),
      message: t('closeMessage'),
      confirmLabel: t('close'),
    };
    if (await confirm(question))
      await callServer('saveSurvey', draftOf({ ...survey, closesAt: new Date() }));
  });
  return (
    <Button compact variant="onHero" label={t('close')} busy={close.busy} onPress={close.run} />
  );
}

function Results({ survey }: { survey: Survey }): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const dates = useNewsDates();
  const open = isOpen(survey, useNow());
  const responses = usePages('surveyResponses', {
    where: [['surveyId', '==', survey.id]],
    orderBy: ['submittedAt', 'desc'],
    limit: 30,
  });
  const newest = responses.data?.[0]?.id;
  const counted = useServerAnswer('tallySurvey', responses.data ? { id: survey.id } : null, newest);
  const count = counted.data?.responses;

  return (
    <>
      <SurveyHero
        survey={survey}
        status={dates.closing(survey)}
        detail={
          count === undefined ? '–' : t('results.responses', { count, shown: format.number(count) })
        }
      >
        {open && <CloseButton survey={survey} />}
      </SurveyHero>
      <Loaded live={combineLive({ tally: counted, responses })} skeleton={[220, 220]}>
        {({ tally }) =>
          tally.responses === 0 ? (
            <EmptyState
              icon={mdiPoll}
              secondIcon={mdiClockOutline}
              title={t('results.emptyTitle')}
              hint={t('results.emptyHint')}
            />
          ) : (
            survey.questions.map((question) => (
              <QuestionCard
                key={question.id}
                survey={survey}
                question={question}
                instruction={t(`surveyEditor.kinds.${question.kind}`)}
              >
                {question.kind === 'text' ? (
                  <WrittenAnswers question={question} responses={responses} />
                ) : (
                  <VoteBars question={question} tally={tally} />
                )}
              </QuestionCard>
            ))
          )
        }
      </Loaded>
    </>
  );
}

export function SurveyResultsScreen(): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const { surveyId } = useParams<'SurveyResults'>();
  const live = useRecord('surveys', surveyId);
  return (
    <Screen
      title={t('results.title')}
      actions={
        live.data && (
          <IconButton
            icon={mdiPencilOutline}
            label={t('surveyEditor.edit')}
            onPress={() => navigation.navigate('SurveyEditor', { surveyId })}
          />
        )
      }
    >
      {live.data ? <Results survey={live.data} /> : <Loaded live={live}>{() => <Gone />}</Loaded>}
    </Screen>
  );
}
