import type { accountContracts } from '@/domain/account/contracts';

import { deleteAccount } from './delete-account';
import { addDocument, deleteDocument } from './documents';
import { exportMyData } from './personal-records';
import { signForms } from './sign-forms';
import { countSigners, getPrivacyNotice, publishFormTemplate } from './templates';
import type { Handlers } from '../core/handlers';

export const accountHandlers: Handlers<typeof accountContracts> = {
  getPrivacyNotice,
  signForms,
  countSigners,
  publishFormTemplate,
  addDocument,
  deleteDocument,
  exportMyData,
  deleteMyAccount: (_input, call) => deleteAccount(call.caller.id, call),
  deleteMember: ({ memberId }, call) => deleteAccount(memberId, call),
};
