import truncate from 'lodash/truncate';

import { tidySpaces } from '@/domain/input/text';
import { inLanguage, type Localized } from '@/domain/localized';
import { announcementLink, surveyLink } from '@/domain/news/links';
import type { Announcement, Survey } from '@/domain/news/records';

import type { Message } from '../notifications/notify';

const EXCERPT = { length: 120, separator: ' ', omission: '…' };

const INVITATION: Localized = {
  en: 'A new survey: the studio would like to hear what you think.',
  tr: 'Yeni anket: stüdyo görüşlerinizi duymak istiyor.',
};

export function announcementMessage({
  id,
  title,
  body,
}: Pick<Announcement, 'id' | 'title' | 'body'>): Message {
  return {
    topic: 'news',
    link: announcementLink(id),
    text: (language) => ({
      title: inLanguage(title, language),
      body: truncate(tidySpaces(inLanguage(body, language)), EXCERPT),
    }),
  };
}

export function surveyMessage({ id, title }: Pick<Survey, 'id' | 'title'>): Message {
  return {
    topic: 'news',
    link: surveyLink(id),
    text: (language) => ({ title: inLanguage(title, language), body: INVITATION[language] }),
  };
}
