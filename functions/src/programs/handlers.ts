import type { programsContracts } from '@/domain/programs/contracts';

import type { Handlers } from '../core/handlers';

export const programsHandlers: Handlers<typeof programsContracts> = {};
