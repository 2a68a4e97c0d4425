import { z } from 'zod';

import { optionalPhoneSchema, personNameSchema } from '../input/schemas';

/** What users may change of their own details. */
export const profileSchema = z.object({ name: personNameSchema, phone: optionalPhoneSchema });
