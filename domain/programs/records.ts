import type { Localized } from '../localized';
import type { CalendarDate } from '../time/calendar-date';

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

export interface Movement extends MovementContent {
  id: string;
  videoUrl: string;
  thumbnailUrl: string;
  /** Left out of the library, but still shown by the programs that use it. */
  archived: boolean;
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

export interface Program extends ProgramContent {
  id: string;
  /** Null marks a studio program. */
  ownerId: string | null;
  /** The movement whose thumbnail stands for the program. */
  coverMovementId: string;
  /** Only a studio program is archived; a member deletes their own. */
  archived: boolean;
  updatedAt: Date;
}

export interface WorkoutLog {
  id: string;
  memberId: string;
  programId: string;
  /** Copied here, because a log outlives its program. */
  programName: Localized;
  dayIndex: number;
  /** The day of the last completed set, on the member's own clock. */
  date: CalendarDate;
  startedAt: Date;
  finishedAt: Date;
  /** Time with the player on screen, which may be far less than start to finish. */
  activeSeconds: number;
  completedSets: number;
  totalSets: number;
}

export interface ProgramsCollections {
  movements: Movement;
  programs: Program;
  workoutLogs: WorkoutLog;
}
