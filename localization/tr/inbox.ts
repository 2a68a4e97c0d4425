import type { Translation } from '../dictionary';
import type * as en from '../en/inbox';

export const inbox: Translation<typeof en.inbox> = {};
