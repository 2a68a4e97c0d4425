import { mdiPoll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/primitives/badge';
import type { Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { useNow } from '@/services/clock';
import { usePages } from '@/services/live/use-pages';

import { SurveyRow } from '../survey-row';
import { PublicationList } from './publication-list';

export function SurveysScreen(): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const now = useNow();
  const surveys = usePages('surveys', { orderBy: ['closesAt', 'desc'], limit: 15 });

  const badgeOf = (survey: Survey): BadgeProps | undefined => {
    if (!isOpen(survey, now)) return undefined;
    return survey.notified
      ? { label: t('survey.open') }
      : { label: t('manage.unfinished'), tone: 'amber' };
  };

  return (
    <PublicationList
      kind="survey"
      icon={mdiPoll}
      pages={surveys}
      onAdd={() => navigation.navigate('SurveyEditor')}
    >
      {(survey) => (
        <SurveyRow
          key={survey.id}
          survey={survey}
          badge={badgeOf(survey)}
          onPress={() => navigation.navigate('SurveyResults', { surveyId: survey.id })}
        />
      )}
    </PublicationList>
  );
}
