import type { Routes } from '@/services/navigation';

declare module '@/services/navigation' {
  interface ScreenParams {
    Inbox: { view?: 'notifications' | 'news' } | undefined;
  }
}

export const inboxRoutes: Routes = {};
