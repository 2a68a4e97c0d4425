import type { LoginName } from '@/dev/logins';

import type { Phone } from '../browser/support/phone';

/** One picture of `npm run screens`. */
export interface Shot {
  name: string;
  /** A demo login, or a function that makes a user for this picture. Without it, signed out. */
  as?: LoginName | (() => Promise<{ email: string }>);
  path: string;
  /** Opens a sheet or brings about a state. It runs in both languages, so find things by `phone.t`. */
  prepare?: (phone: Phone) => Promise<unknown>;
}
