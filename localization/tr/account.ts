import type { Translation } from '../dictionary';
import type * as en from '../en/account';

export const account: Translation<typeof en.account> = {};

export const accountErrors: Translation<typeof en.accountErrors> = {};
