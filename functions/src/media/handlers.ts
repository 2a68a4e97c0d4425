import type { mediaContracts } from '@/domain/media/contracts';

import type { Handlers } from '../core/handlers';

export const mediaHandlers: Handlers<typeof mediaContracts> = {};
