import type { Translation } from '../dictionary';
import type * as en from '../en/studio';

export const studio: Translation<typeof en.studio> = {};

export const studioErrors: Translation<typeof en.studioErrors> = {};
