import { MEMBERS } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { SettingsScreen } from './settings-screen';

declare module '@/services/navigation' {
  interface ScreenParams {
    Settings: undefined;
    DeleteAccount: undefined;
    DeleteMember: { memberId: string };
    FormTemplates: undefined;
    FormTemplateEditor: { templateId: string };
  }
}

export const accountRoutes: Routes = {
  Settings: { path: 'settings', access: MEMBERS, screen: () => SettingsScreen },
};
