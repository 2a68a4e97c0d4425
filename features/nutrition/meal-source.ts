import type { Meal } from '@/domain/nutrition/records';
import { newId } from '@/services/ids';
import { deleteRecord, saveRecord } from '@/services/outbox/outbox';

/** Adds a meal to the diary, with or without a connection. */
export async function logMeal(details: Omit<Meal, 'id' | 'photoUrl' | 'createdAt'>): Promise<Meal> {
  const meal = { ...details, id: newId(), photoUrl: null, createdAt: new Date() };
  await saveRecord('meals', meal);
  return meal;
}

export function deleteMeal(meal: Meal): Promise<void> {
  return deleteRecord('meals', meal.id);
}
