import { addUser } from '../../support/people';
import type { Shot } from '../shot';

export default [
  { name: 'inbox', as: 'member', path: '/inbox' },
  { name: 'inbox-empty', as: addUser, path: '/inbox' },
  { name: 'news', as: 'member', path: '/inbox?view=news' },
  {
    name: 'news-offline',
    as: 'instructor',
    path: '/inbox?view=news',
    prepare: (phone) => phone.goOffline(),
  },
  { name: 'announcement', as: addUser, path: '/news/saturday-class' },
  { name: 'survey', as: addUser, path: '/surveys/timetable' },
  {
    name: 'survey-unanswered',
    as: addUser,
    path: '/surveys/timetable',
    prepare: (phone) => phone.button(phone.t('news:survey.submit')).click(),
  },
  { name: 'survey-submitted', as: 'member', path: '/surveys/breakfast' },
  { name: 'survey-closed', as: addUser, path: '/surveys/breakfast' },
  { name: 'admin-announcements', as: 'admin', path: '/content/announcements' },
  { name: 'admin-announcement-new', as: 'admin', path: '/content/announcements/edit' },
  { name: 'admin-announcement-edit', as: 'admin', path: '/content/announcements/edit/breakfast' },
  { name: 'admin-surveys', as: 'admin', path: '/content/surveys' },
  {
    name: 'admin-survey-new',
    as: 'admin',
    path: '/content/surveys/edit',
    prepare: (phone) => phone.button(phone.t('news:surveyEditor.addQuestion')).click(),
  },
  { name: 'admin-survey-locked', as: 'admin', path: '/content/surveys/edit/timetable' },
  { name: 'admin-survey-results', as: 'admin', path: '/content/surveys/results/timetable' },
] satisfies Shot[];
