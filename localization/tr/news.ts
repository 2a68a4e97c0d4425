import type { Translation } from '../dictionary';
import type * as en from '../en/news';

export const news: Translation<typeof en.news> = {};

export const newsErrors: Translation<typeof en.newsErrors> = {};
