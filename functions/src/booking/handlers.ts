import type { bookingContracts } from '@/domain/booking/contracts';

import type { Handlers } from '../core/handlers';

export const bookingHandlers: Partial<Handlers<typeof bookingContracts>> = {};
