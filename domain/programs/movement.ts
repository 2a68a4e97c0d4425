import { z } from 'zod';

import { DISCIPLINES, TARGET_AREAS } from './records';
import { idSchema, localizedText, optionalLocalizedText } from '../input/schemas';
import { mediaPathSchema } from '../media/paths';

export const movementSchema = z.object({
  id: idSchema,
  name: localizedText(60),
  description: localizedText(1000),
  cue: optionalLocalizedText(140),
  discipline: z.enum(DISCIPLINES),
  targetArea: z.enum(TARGET_AREAS),
  held: z.boolean(),
  videoUrl: mediaPathSchema,
  thumbnailUrl: mediaPathSchema,
});
