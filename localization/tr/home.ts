import type { Translation } from '../dictionary';
import type * as en from '../en/home';

export const home: Translation<typeof en.home> = {};
