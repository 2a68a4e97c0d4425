import type { AccountCollections } from './account/records';
import type { SignInCollections } from './auth/records';
import type { BookingCollections } from './booking/records';
import type { MediaCollections } from './media/records';
import type { NewsCollections } from './news/records';
import type { NotificationCollections } from './notifications/records';
import type { NutritionCollections } from './nutrition/records';
import type { ProgramsCollections } from './programs/records';
import type { RecipesCollections } from './recipes/records';
import type { StudioCollections } from './studio/records';
import type { User } from './user';

/** Every Firestore collection, with the record it holds. */
export type Collections = { users: User } & AccountCollections &
  BookingCollections &
  MediaCollections &
  NewsCollections &
  NotificationCollections &
  NutritionCollections &
  ProgramsCollections &
  RecipesCollections &
  SignInCollections &
  StudioCollections;

export type CollectionName = keyof Collections;
