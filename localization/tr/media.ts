import type { Translation } from '../dictionary';
import type * as en from '../en/media';

export const media: Translation<typeof en.media> = {};

export const mediaErrors: Translation<typeof en.mediaErrors> = {};
