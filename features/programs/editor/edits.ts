import type { Movement, ProgramItem } from '@/domain/programs/records';

export type EditItems = (edit: (items: ProgramItem[]) => ProgramItem[]) => void;

/** The list with one place given to something else, or to nothing. One past the end appends. */
export function replaced<T>(list: readonly T[], index: number, ...replacement: T[]): T[] {
  return [...list.slice(0, index), ...replacement, ...list.slice(index + 1)];
}

export function swappedWithNext<T>(list: readonly T[], index: number): T[] {
  const pair = list.slice(index, index + 2).reverse();
  return [...list.slice(0, index), ...pair, ...list.slice(index + 2)];
}

export function newItem({ id, held }: Movement): ProgramItem {
  return { movementId: id, ...(held ? { sets: 2, reps: 5 } : { sets: 3, reps: 10 }) };
}
