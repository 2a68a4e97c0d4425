import { ADMINS, MEMBERS, STAFF } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { AnnouncementScreen } from './announcement-screen';
import { AnnouncementEditorScreen } from './manage/announcement-editor-screen';
import { AnnouncementsScreen } from './manage/announcements-screen';
import { SurveyEditorScreen } from './manage/survey-editor-screen';
import { SurveyResultsScreen } from './manage/survey-results-screen';
import { SurveysScreen } from './manage/surveys-screen';
import { SurveyScreen } from './survey-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Announcement: { announcementId: string };
    Survey: { surveyId: string };
    ManageAnnouncements: undefined;
    AnnouncementEditor: { announcementId?: string } | undefined;
    ManageSurveys: undefined;
    SurveyEditor: { surveyId?: string } | undefined;
    SurveyResults: { surveyId: string };
  }
}

export const newsRoutes: Routes = {
  Announcement: {
    path: 'news/:announcementId',
    access: [...MEMBERS, ...STAFF],
    screen: () => AnnouncementScreen,
  },
  Survey: { path: 'surveys/:surveyId', access: MEMBERS, screen: () => SurveyScreen },
  ManageAnnouncements: {
    path: 'content/announcements',
    access: ADMINS,
    screen: () => AnnouncementsScreen,
  },
  AnnouncementEditor: {
    path: 'content/announcements/edit/:announcementId?',
    access: ADMINS,
    screen: () => AnnouncementEditorScreen,
  },
  ManageSurveys: { path: 'content/surveys', access: ADMINS, screen: () => SurveysScreen },
  SurveyEditor: {
    path: 'content/surveys/edit/:surveyId?',
    access: ADMINS,
    screen: () => SurveyEditorScreen,
  },
  SurveyResults: {
    path: 'content/surveys/results/:surveyId',
    access: ADMINS,
    screen: () => SurveyResultsScreen,
  },
};
