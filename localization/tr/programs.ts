import type { Translation } from '../dictionary';
import type * as en from '../en/programs';

export const programs: Translation<typeof en.programs> = {};

export const programsErrors: Translation<typeof en.programsErrors> = {};
