import type { recipesContracts } from '@/domain/recipes/contracts';

import type { Handlers } from '../core/handlers';

export const recipesHandlers: Handlers<typeof recipesContracts> = {};
