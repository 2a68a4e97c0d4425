import type { mediaContracts } from '@/domain/media/contracts';
import { mayRead, mayWrite } from '@/domain/media/paths';
import { Refusal } from '@/domain/refusal';

import { removeFile } from './files';
import { issuePass } from './passes';
import type { Handlers } from '../core/handlers';

export const mediaHandlers: Handlers<typeof mediaContracts> = {
  async getMediaPass({ path }, { caller, now }) {
    if (!mayRead(caller, path)) throw new Refusal('forbidden');
    return issuePass(path, now);
  },

  async removeMedia({ path }, { caller }) {
    if (!mayWrite(caller, path)) throw new Refusal('forbidden');
    await removeFile(path);
  },
};
