import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Announcement: { announcementId: string };
    Survey: { surveyId: string };
    ManageAnnouncements: undefined;
    ManageSurveys: undefined;
  }
}

export const newsRoutes: Routes = {};
