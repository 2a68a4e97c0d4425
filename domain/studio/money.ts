import { z } from 'zod';

import { problem } from '../refusal';

/** What may be typed beside an amount. */
export const LIRA_UNITS = ['₺', 'TL', 'TRY'];

export const toKurus = (lira: number): number => Math.round(lira * 100);
export const toLira = (kurus: number): number => kurus / 100;

/** Money as people type it. Records hold whole kuruş. */
export const liraSchema = z
  .number()
  .min(0)
  .max(1_000_000)
  .refine((lira) => toLira(toKurus(lira)) === lira, problem('fractionOfKurus'));
