import { accountContracts } from './account/contracts';
import { bookingContracts } from './booking/contracts';
import { mediaContracts } from './media/contracts';
import { newsContracts } from './news/contracts';
import { programsContracts } from './programs/contracts';
import { recipesContracts } from './recipes/contracts';
import { studioContracts } from './studio/contracts';

/** Every action of the `api` function. */
export const contracts = {
  ...accountContracts,
  ...bookingContracts,
  ...mediaContracts,
  ...newsContracts,
  ...programsContracts,
  ...recipesContracts,
  ...studioContracts,
};

export type Contracts = typeof contracts;
export type ActionName = keyof Contracts;
