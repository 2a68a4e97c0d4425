import type { Localized } from '../localized';

export const DISCIPLINES = ['pilates', 'yoga'] as const;
export type Discipline = (typeof DISCIPLINES)[number];

export const LEVELS = ['beginner', 'intermediate', 'advanced'] as const;
export type Level = (typeof LEVELS)[number];

export const TARGET_AREAS = ['core', 'back', 'hips', 'legs', 'upperBody', 'wholeBody'] as const;
export type TargetArea = (typeof TARGET_AREAS)[number];

export interface MovementContent {
  name: Localized;
  description: Localized;
  /** One line to keep in mind while moving. */
  cue: Localized;
  discipline: Discipline;
  targetArea: TargetArea;
  /** A held pose counts breaths in place of repetitions. */
  held: boolean;
}

export interface ProgramItem {
  movementId: string;
  sets: number;
  reps: number;
}

export interface ProgramDay {
  /** Counted from 0. */
  dayIndex: number;
  items: ProgramItem[];
}

export interface ProgramContent {
  name: Localized;
  description: Localized;
  discipline: Discipline;
  level: Level | null;
  days: ProgramDay[];
}

export type ProgramsCollections = Record<never, never>;
