import type { CalendarDate } from '../time/calendar-date';
import type { ClockTime } from '../time/studio-time';
import type { Role } from '../user';

export const CLASS_TYPES = ['pilates', 'yoga', 'reformer', 'other'] as const;
export type ClassType = (typeof CLASS_TYPES)[number];

export const LONGEST_CLASS_MINUTES = 240;

export interface WorkingPeriod {
  /** 1 for Monday to 7 for Sunday. */
  weekday: number;
  from: ClockTime;
  until: ClockTime;
}

/** What members may know of someone who teaches. Its id is the user's. */
export interface Instructor {
  id: string;
  name: string;
  /** False once they no longer teach. */
  active: boolean;
  privateType: ClassType;
  privateMinutes: number;
  workingHours: WorkingPeriod[];
  daysOff: CalendarDate[];
}

/** What bookings and requests copy from their class, so that a list needs no second read. */
export interface ClassFacts {
  instructorId: string;
  instructorName: string;
  /** Empty for a private session, which each language names in its own way. */
  title: string;
  type: ClassType;
  durationMin: number;
  isPrivate: boolean;
}

export interface ClassSession extends ClassFacts {
  id: string;
  startsAt: Date;
  capacity: number;
  seatsTaken: number;
  /** Ids of the pending requests, oldest first: a member's place in line is their index. */
  line: string[];
  seriesId: string | null;
  status: 'scheduled' | 'cancelled';
}

export interface Booking extends ClassFacts {
  id: string;
  classId: string;
  memberId: string;
  memberName: string;
  packageId: string;
  startsAt: Date;
  status: 'booked' | 'attended' | 'absent' | 'cancelled';
  /** Whether it holds a session. A late cancellation still does. */
  charged: boolean;
  /** The last instant at which cancelling returns the session. */
  freeCancelUntil: Date;
  cancelledBy: 'member' | 'studio' | null;
  weeklyBookingId: string | null;
  createdAt: Date;
}

export interface AppointmentRequest extends ClassFacts {
  id: string;
  memberId: string;
  memberName: string;
  /** Null for a free slot, until approval makes its class. */
  classId: string | null;
  preferredStart: Date;
  note: string;
  status: 'pending' | 'approved' | 'declined' | 'withdrawn';
  reason: string | null;
  bookingId: string | null;
  createdAt: Date;
  answeredAt: Date | null;
}

/** A member's standing seat in a weekly series. */
export interface WeeklyBooking {
  id: string;
  memberId: string;
  lastClassId: string;
  lastDate: CalendarDate;
  active: boolean;
}

/** A day on which the studio is closed. Its id is its date. */
export interface Closure {
  id: string;
  date: CalendarDate;
  reason: string;
}

export interface Package {
  id: string;
  memberId: string;
  name: string;
  totalSessions: number;
  usedSessions: number;
  /** The total less the used, stored only so that it can be searched for. */
  remainingSessions: number;
  startDate: CalendarDate;
  endDate: CalendarDate;
  /** In kuruş. */
  price: number;
  currency: 'TRY';
  createdAt: Date;
}

export type SessionChange =
  'opening' | 'booked' | 'cancelled' | 'studioCancelled' | 'waived' | 'corrected' | 'extended';

/** One line of a package's history. Its lines' `delta`s add up to `usedSessions`. */
export interface SessionHistoryLine {
  id: string;
  memberId: string;
  packageId: string;
  change: SessionChange;
  /** Sessions charged; negative when returned. */
  delta: number;
  bookingId: string | null;
  classTitle: string | null;
  classStartsAt: Date | null;
  reason: string;
  actorId: string;
  actorRole: Role;
  createdAt: Date;
}

export interface BookingCollections {
  instructors: Instructor;
  classSessions: ClassSession;
  bookings: Booking;
  appointmentRequests: AppointmentRequest;
  weeklyBookings: WeeklyBooking;
  closures: Closure;
  packages: Package;
  sessionHistory: SessionHistoryLine;
}
