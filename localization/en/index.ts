import type { ErrorCode } from '@/domain/error-codes';

import { account, accountErrors } from './account';
import { booking, bookingErrors } from './booking';
import { common, commonErrors } from './common';
import { home } from './home';
import { inbox } from './inbox';
import { media, mediaErrors } from './media';
import { news, newsErrors } from './news';
import { nutrition, nutritionErrors } from './nutrition';
import { programs, programsErrors } from './programs';
import { recipes, recipesErrors } from './recipes';
import { schedule } from './schedule';
import { signIn, signInErrors } from './sign-in';
import { studio, studioErrors } from './studio';

const errors: Record<ErrorCode, string> = {
  ...accountErrors,
  ...bookingErrors,
  ...commonErrors,
  ...mediaErrors,
  ...newsErrors,
  ...nutritionErrors,
  ...programsErrors,
  ...recipesErrors,
  ...signInErrors,
  ...studioErrors,
};

export const en = {
  account,
  booking,
  common,
  home,
  inbox,
  media,
  news,
  nutrition,
  programs,
  recipes,
  schedule,
  signIn,
  studio,
  errors,
};
