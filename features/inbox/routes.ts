import { MEMBERS, STAFF } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { InboxScreen } from './inbox-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Inbox: { view?: 'notifications' | 'news' } | undefined;
  }
}

export const inboxRoutes: Routes = {
  Inbox: { path: 'inbox', access: [...MEMBERS, ...STAFF], screen: () => InboxScreen },
};
