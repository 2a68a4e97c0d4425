import type { ProgramContent } from '@/domain/programs/records';

import { PILATES_PROGRAMS } from './pilates';
import { YOGA_PROGRAMS } from './yoga';

export const STARTER_PROGRAMS: Record<string, ProgramContent> = {
  ...PILATES_PROGRAMS,
  ...YOGA_PROGRAMS,
};
