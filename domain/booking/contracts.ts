import { z } from 'zod';

import { command, returning } from '../contract';
import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  instantSchema,
  optionalReasonSchema,
  reasonSchema,
} from '../input/schemas';
import { problem } from '../refusal';
import type { CalendarDate } from '../time/calendar-date';
import { ADMINS, ALL_MEMBERS, MEMBERS, STAFF } from '../user';
import type { BookingError } from './errors';
import { CLASS_TYPES, LONGEST_CLASS_MINUTES } from './records';

export const requestNoteSchema = z.string().trim().max(300);

export const classDetailsSchema = z.object({
  title: z.string().trim().min(1).max(60),
  type: z.enum(CLASS_TYPES),
  instructorId: idSchema,
  date: calendarDateSchema,
  time: clockTimeSchema,
  durationMin: z.int().min(15).max(LONGEST_CLASS_MINUTES),
  capacity: z.int().min(1).max(50),
});

const workingHoursSchema = z
  .array(
    z
      .object({ weekday: z.int().min(1).max(7), from: clockTimeSchema, until: clockTimeSchema })
      .refine(({ from, until }) => from < until, problem('endsBeforeStart', ['until'])),
  )
  .max(28)
  .superRefine((periods, context) => {
    periods.forEach(({ weekday, from, until }, index) => {
      const earlier = periods.slice(0, index);
      if (
        earlier.some(
          (other) => other.weekday === weekday && other.from < until && from < other.until,
        )
      ) {
        context.addIssue({ code: 'custom', ...problem('hoursOverlap', [index, 'from']) });
      }
    });
  });

export const PRIVATE_MINUTES = { min: 20, max: 120 };

export const availabilitySchema = z.object({
  instructorId: idSchema,
  privateType: z.enum(CLASS_TYPES),
  privateMinutes: z.int().min(PRIVATE_MINUTES.min).max(PRIVATE_MINUTES.max),
  workingHours: workingHoursSchema,
  daysOff: z.array(calendarDateSchema).max(200),
});

const scope = z.enum(['one', 'following']);
const seat = { memberId: idSchema, classId: idSchema };

/** One date of a weekly plan: it goes ahead, or is skipped for the reason given. */
export interface PlannedDate {
  date: CalendarDate;
  skipped: BookingError | null;
}

/** Where an action makes something, the caller names its id, so sending it twice makes one. */
export const bookingContracts = {
  requestAppointment: command(
    MEMBERS,
    z.object({
      requestId: idSchema,
      target: z.union([
        z.object({ classId: idSchema }),
        z.object({ instructorId: idSchema, startsAt: instantSchema }),
      ]),
      note: requestNoteSchema,
    }),
  ),
  withdrawRequest: command(ALL_MEMBERS, z.object({ requestId: idSchema })),
  /** Refuses with `cancellationNowLate` when the session would be lost and the member was not told. */
  cancelBooking: returning<{ returned: boolean }>()(
    ALL_MEMBERS,
    z.object({ bookingId: idSchema, acceptCharge: z.boolean() }),
  ),

  approveRequest: command(STAFF, z.object({ requestId: idSchema })),
  declineRequest: command(STAFF, z.object({ requestId: idSchema, reason: reasonSchema })),
  /** By member id. An instructor gets only the members of their own classes and requests. */
  getSessionsLeft: returning<Record<string, number>>()(
    STAFF,
    z.object({ memberIds: z.array(idSchema).max(100) }),
  ),
  findMembers: returning<{ id: string; name: string }[]>()(
    STAFF,
    z.object({ query: z.string().trim().min(2).max(80) }),
  ),
  markAttendance: command(
    STAFF,
    z.object({
      bookingIds: z.array(idSchema).min(1).max(50),
      status: z.enum(['attended', 'absent', 'booked']),
    }),
  ),
  /** An instructor's walk-in, or an admin's single booking. */
  bookMember: command(STAFF, z.object({ bookingId: idSchema, ...seat })),
  setAvailability: command(STAFF, availabilitySchema),
  cancelClass: command(STAFF, z.object({ classId: idSchema, scope, reason: optionalReasonSchema })),

  /** More than one week makes a series. */
  createClass: returning<PlannedDate[]>()(
    ADMINS,
    classDetailsSchema.extend({ classId: idSchema, weeks: z.int().min(1).max(52) }),
  ),
  /** Also sets a substitute: the same details with another instructor. */
  updateClass: command(ADMINS, classDetailsSchema.extend({ classId: idSchema, scope })),
  closeStudio: command(ADMINS, z.object({ date: calendarDateSchema, reason: reasonSchema })),
  reopenStudio: command(ADMINS, z.object({ date: calendarDateSchema })),
  /** The studio takes a member out of a class, which always returns the session. */
  removeBooking: command(ADMINS, z.object({ bookingId: idSchema, reason: optionalReasonSchema })),
  previewWeeklyBooking: returning<PlannedDate[]>()(ADMINS, z.object(seat)),
  bookWeekly: command(ADMINS, z.object({ weeklyBookingId: idSchema, ...seat })),
  endWeeklyBooking: command(ADMINS, z.object({ weeklyBookingId: idSchema })),
  waiveCharge: command(ADMINS, z.object({ bookingId: idSchema, reason: reasonSchema })),
  /** `delta` is added to the sessions used. */
  correctSessions: command(
    ADMINS,
    z.object({
      correctionId: idSchema,
      packageId: idSchema,
      delta: z.int().min(-500).max(500),
      reason: reasonSchema,
    }),
  ),
  /** Moves every coming class of one instructor to another. */
  handOverClasses: command(
    ADMINS,
    z.object({ fromInstructorId: idSchema, toInstructorId: idSchema }),
  ),
};

export type BookingInput<Name extends keyof typeof bookingContracts> = z.output<
  (typeof bookingContracts)[Name]['input']
>;
