import type { AccountError } from './account/errors';
import type { SignInError } from './auth/errors';
import type { BookingError } from './booking/errors';
import type { MediaError } from './media/errors';
import type { NewsError } from './news/errors';
import type { NutritionError } from './nutrition/errors';
import type { ProgramsError } from './programs/errors';
import type { RecipesError } from './recipes/errors';
import type { StudioError } from './studio/errors';

export type CommonError =
  | 'offline'
  | 'unreachable'
  | 'unexpected'
  | 'signedOut'
  | 'forbidden'
  | 'formsUnsigned'
  | 'notFound'
  | 'alreadySaved'
  | 'invalidInput'
  | 'required'
  | 'emailInvalid'
  | 'phoneInvalid'
  | 'numberInvalid'
  | 'numberAmbiguous';

export type ErrorCode =
  | CommonError
  | SignInError
  | AccountError
  | BookingError
  | MediaError
  | NewsError
  | NutritionError
  | ProgramsError
  | RecipesError
  | StudioError;
