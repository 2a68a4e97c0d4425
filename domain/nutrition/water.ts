import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import type { WaterEntry } from './records';
import { Refusal } from '../refusal';

export const MAX_WATER_ML = 10_000;

/** A full glass, or as much of one as the day's limit has room for. */
export function nextGlassMl(glasses: readonly WaterEntry[], glassMl: number): number {
  const room = MAX_WATER_ML - sumBy(glasses, 'ml');
  if (room <= 0) throw new Refusal('waterLimitReached');
  return Math.min(glassMl, room);
}

export function latestGlass(glasses: readonly WaterEntry[]): WaterEntry | undefined {
  return sortBy(glasses, 'createdAt').at(-1);
}

/** Two phones that were both offline can pass the limit between them. */
export function waterTotal(glasses: readonly WaterEntry[]): number {
  return Math.min(sumBy(glasses, 'ml'), MAX_WATER_ML);
}
