import type { Translation } from '../dictionary';
import type * as en from '../en/schedule';

export const schedule: Translation<typeof en.schedule> = {};
