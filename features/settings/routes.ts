// Loaded for its sign-out task, which must run even if no document was opened since the start.
import '../documents/device-files';

import { ADMINS, MEMBERS, SIGNED_IN } from '@/domain/user';
import type { Routes } from '@/services/navigation';

import { DeleteAccountScreen, DeleteMemberScreen } from './deletion-screens';
import { SettingsScreen } from './settings-screen';
import { FormTemplatesScreen } from '../form-templates/form-templates-screen';
import { TemplateEditorScreen } from '../form-templates/template-editor-screen';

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
  DeleteAccount: { path: 'delete-account', access: SIGNED_IN, screen: () => DeleteAccountScreen },
  DeleteMember: {
    path: 'members/:memberId/delete',
    access: ADMINS,
    screen: () => DeleteMemberScreen,
  },
  FormTemplates: { path: 'forms', access: ADMINS, screen: () => FormTemplatesScreen },
  FormTemplateEditor: {
    path: 'forms/:templateId',
    access: ADMINS,
    screen: () => TemplateEditorScreen,
  },
};
