import { mdiBullhorn, mdiPoll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/patterns/rows';
import { Skeleton } from '@/components/patterns/skeleton';
import { useFormat } from '@/localization/use-format';
import { useCollection } from '@/services/live/use-live';

import { useNewsDates } from './use-news-dates';
import { useWaitingSurvey } from './use-surveys';

/** For Home: the latest announcement, and a survey that waits for the member's answers. */
export function LatestNewsCard(): ReactElement | null {
  const { t } = useTranslation('news');
  const format = useFormat();
  const dates = useNewsDates();
  const navigation = useNavigation();
  const latest = useCollection('announcements', { orderBy: ['publishedAt', 'desc'], limit: 1 });
  const announcement = latest.data?.[0];
  const survey = useWaitingSurvey();

  if (!latest.data && !latest.trouble) return <Skeleton heights={[62]} />;
  if (!announcement && !survey) return null;
  return (
    <RowGroup>
      {announcement && (
        <Row
          icon={mdiBullhorn}
          tone="amber"
          title={format.content(announcement.title)}
          subtitle={`${t('studioNews')} · ${dates.published(announcement)}`}
          onPress={() => navigation.navigate('Announcement', { announcementId: announcement.id })}
        />
      )}
      {survey && (
        <Row
          icon={mdiPoll}
          tone="water"
          title={format.content(survey.title)}
          subtitle={`${t('survey.title')} · ${dates.closing(survey)}`}
          onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
        />
      )}
    </RowGroup>
  );
}
