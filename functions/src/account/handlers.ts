import type { accountContracts } from '@/domain/account/contracts';

import type { Handlers } from '../core/handlers';

export const accountHandlers: Handlers<typeof accountContracts> = {};
