import type { studioContracts } from '@/domain/studio/contracts';

import type { Handlers } from '../core/handlers';

export const studioHandlers: Handlers<typeof studioContracts> = {};
