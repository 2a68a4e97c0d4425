import { z } from 'zod';

import { command } from '../contract';
import { idSchema } from '../input/schemas';
import { ADMINS } from '../user';

export const directMessageSchema = z.object({
  title: z.string().trim().min(1).max(80),
  body: z.string().trim().min(1).max(500),
});

export const newsContracts = {
  sendNotification: command(ADMINS, directMessageSchema.extend({ id: idSchema, userId: idSchema })),
};
