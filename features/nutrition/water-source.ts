import type { WaterEntry } from '@/domain/nutrition/records';
import { latestGlass, nextGlassMl } from '@/domain/nutrition/water';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { newId } from '@/services/ids';
import { keyOf, useCache } from '@/services/live/cache';
import { type Source, withWrites } from '@/services/live/source';
import { takeTurns } from '@/services/outbox/in-turn';
import { deleteRecord, saveRecord, useOutbox } from '@/services/outbox/outbox';

import { daySearch } from './day-search';

/** Taps can come faster than the screen redraws, so each works from what the last one stored. */
const inTurn = takeTurns();

function glassesOn(memberId: string, date: CalendarDate): WaterEntry[] {
  const source: Source = { collection: 'waterEntries', ...daySearch(memberId, date) };
  const sent = useCache.getState()[keyOf(source)]?.records ?? [];
  return withWrites(source, sent as WaterEntry[], useOutbox.getState().items);
}

export function addGlass(memberId: string, date: CalendarDate, glassMl: number): Promise<void> {
  return inTurn(async () => {
    const ml = nextGlassMl(glassesOn(memberId, date), glassMl);
    await saveRecord('waterEntries', { id: newId(), memberId, date, ml, createdAt: new Date() });
  });
}

export function removeGlass(memberId: string, date: CalendarDate): Promise<void> {
  return inTurn(async () => {
    const latest = latestGlass(glassesOn(memberId, date));
    if (latest) await deleteRecord('waterEntries', latest.id);
  });
}
