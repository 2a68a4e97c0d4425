import type { newsContracts } from '@/domain/news/contracts';

import type { Handlers } from '../core/handlers';

export const newsHandlers: Handlers<typeof newsContracts> = {};
