import type { ClassFacts } from './records';

export type BookingEventKind =
  | 'requested'
  | 'approved'
  | 'declined'
  | 'booked'
  | 'memberCancelled'
  | 'seatFreed'
  | 'studioCancelled'
  | 'moved'
  | 'changed'
  | 'scheduleChanged'
  | 'scheduleCancelled'
  | 'waived';

/** Something that one person should be told. */
export interface BookingEvent {
  kind: BookingEventKind;
  userId: string;
  /** Null for a request for a free slot. */
  classId: string | null;
  about: ClassFacts & { startsAt: Date };
  member?: { id: string; name: string };
  reason?: string;
  /** How many classes it concerns; `about` is the first. */
  count?: number;
}
