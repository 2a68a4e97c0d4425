import type { newsContracts } from '@/domain/news/contracts';

import { sendNotification } from './direct-message';
import type { Handlers } from '../core/handlers';

export const newsHandlers: Handlers<typeof newsContracts> = { sendNotification };
