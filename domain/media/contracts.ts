import { z } from 'zod';

import { command, returning } from '../contract';
import { SIGNED_IN } from '../user';
import { mediaPathSchema } from './paths';

/** What opens a private file for a while, as the query of its link. */
export interface MediaPass {
  expires: number;
  signature: string;
}

const file = z.object({ path: mediaPathSchema });

export const mediaContracts = {
  getMediaPass: returning<MediaPass>()(SIGNED_IN, file),
  removeMedia: command(['member', 'admin'], file),
};
