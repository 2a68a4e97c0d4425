import { mdiBullhorn, mdiPoll } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import partition from 'lodash/partition';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import type { Announcement, Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { useNow } from '@/services/clock';
import { combineLive } from '@/services/live/live';
import type { Pages } from '@/services/live/use-pages';

import { AnnouncementCard } from './announcement-card';
import { SurveyRow } from './survey-row';
import { useOwnResponses, useRecentSurveys } from './use-surveys';

interface NewsFeedProps {
  announcements: Pages<Announcement>;
  unread: Announcement[];
  onShowNotifications: () => void;
}

export function NewsFeed({
  announcements,
  unread,
  onShowNotifications,
}: NewsFeedProps): ReactElement {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const now = useNow();
  const surveys = useRecentSurveys();
  const responses = useOwnResponses(surveys.data?.map(({ id }) => id) ?? []).data;
  const answered = new Set(responses?.map(({ surveyId }) => surveyId));
  const [open, closed] = partition(surveys.data, (survey) => isOpen(survey, now));

  const surveySection = (title: string, list: Survey[]): ReactElement | false =>
    list.length > 0 && (
      <Section title={title}>
        <RowGroup>
          {list.map((survey) => (
            <SurveyRow
              key={survey.id}
              survey={survey}
              badge={answered.has(survey.id) ? { label: t('survey.submitted') } : undefined}
              onPress={() => navigation.navigate('Survey', { surveyId: survey.id })}
            />
          ))}
        </RowGroup>
      </Section>
    );

  return (
    <Loaded live={combineLive({ news: announcements, surveys })} skeleton={[72, 280, 120]}>
      {({ news }) => (
        <>
          {news.length + open.length + closed.length === 0 && (
            <EmptyState
              icon={mdiBullhorn}
              secondIcon={mdiPoll}
              title={t('empty.title')}
              hint={t('empty.hint')}
              action={{ label: t('empty.action'), onPress: onShowNotifications }}
            />
          )}
          {surveySection(t('surveys'), open)}
          {news.length > 0 && (
            <Section title={t('announcements')}>
              {news.map((announcement) => (
                <AnnouncementCard
                  key={announcement.id}
                  announcement={announcement}
                  unread={unread.includes(announcement)}
                />
              ))}
              <ShowMore pages={announcements} />
            </Section>
          )}
          {surveySection(t('pastSurveys'), closed)}
        </>
      )}
    </Loaded>
  );
}
