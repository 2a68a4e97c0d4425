import compact from 'lodash/compact';

import type { Meal } from '@/domain/nutrition/records';
import { Refusal } from '@/domain/refusal';
import { newId } from '@/services/ids';
import { keepPicture } from '@/services/media/kept-pictures';
import type { LocalFile } from '@/services/media/media-store-type';
import { deleteRecord, saveRecord } from '@/services/outbox/outbox';

/** Outlasts the toast that offers Undo: once the delete is sent, the photo is gone for good. */
const UNDO_MS = 10_000;

interface PhotoChange {
  /** The file for the meal's `photoUrl`, if it was just picked. */
  picked?: LocalFile;
  previousUrl?: string | null;
}

export async function saveMeal(
  meal: Meal,
  { picked, previousUrl }: PhotoChange = {},
): Promise<void> {
  if (picked && meal.photoUrl) {
    await keepPicture(meal.photoUrl, picked).catch(() => {
      throw new Refusal('deviceStoreFailed');
    });
  }
  await saveRecord('meals', meal, { pictures: compact([meal.photoUrl, previousUrl]) });
}

/** Adds a meal to the diary, with or without a connection. */
export async function logMeal(details: Omit<Meal, 'id' | 'photoUrl' | 'createdAt'>): Promise<Meal> {
  const meal = { ...details, id: newId(), photoUrl: null, createdAt: new Date() };
  await saveMeal(meal);
  return meal;
}

/** Saving the meal again undoes it. */
export function deleteMeal({ id, photoUrl }: Meal): Promise<void> {
  return deleteRecord('meals', id, photoUrl ? { pictures: [photoUrl], holdMs: UNDO_MS } : {});
}
