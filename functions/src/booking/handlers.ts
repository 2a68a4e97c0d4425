import type { bookingContracts } from '@/domain/booking/contracts';
import {
  bookMember,
  cancelBooking,
  markAttendance,
  removeBooking,
} from '@/domain/booking/desk/bookings';
import { handOverClasses, updateClass } from '@/domain/booking/desk/class-changes';
import { cancelClass, closeStudio, createClass, reopenStudio } from '@/domain/booking/desk/classes';
import { Desk } from '@/domain/booking/desk/desk';
import { setAvailability } from '@/domain/booking/desk/instructors';
import { correctSessions, waiveCharge } from '@/domain/booking/desk/ledger';
import {
  approveRequest,
  declineRequest,
  requestAppointment,
  withdrawRequest,
} from '@/domain/booking/desk/requests';
import { bookWeekly, endWeeklyBooking, planWeeks } from '@/domain/booking/desk/weekly-bookings';

import { atDesk, firestoreArchive } from './firestore-desk';
import { findMembers, getSessionsLeft, readMember } from './members';
import type { Call, Handlers } from '../core/handlers';

function inOneTransaction<Input, Result>(
  action: (desk: Desk, input: Input) => Promise<Result>,
): (input: Input, call: Call) => Promise<Result> {
  return (input, call) => atDesk(call, (desk) => action(desk, input));
}

export const bookingHandlers: Handlers<typeof bookingContracts> = {
  getSessionsLeft,
  findMembers,
  requestAppointment: inOneTransaction(requestAppointment),
  withdrawRequest: inOneTransaction(withdrawRequest),
  approveRequest: inOneTransaction(approveRequest),
  declineRequest: inOneTransaction(declineRequest),
  cancelBooking: inOneTransaction(cancelBooking),
  removeBooking: inOneTransaction(removeBooking),
  markAttendance: inOneTransaction(markAttendance),
  setAvailability: inOneTransaction(setAvailability),
  createClass: inOneTransaction(createClass),
  updateClass: inOneTransaction(updateClass),
  cancelClass: inOneTransaction(cancelClass),
  handOverClasses: inOneTransaction(handOverClasses),
  closeStudio: inOneTransaction(closeStudio),
  reopenStudio: inOneTransaction(reopenStudio),
  waiveCharge: inOneTransaction(waiveCharge),
  correctSessions: inOneTransaction(correctSessions),
  endWeeklyBooking: inOneTransaction(endWeeklyBooking),
  bookMember: inOneTransaction(async (desk, input) =>
    bookMember(desk, input, await readMember(input.memberId)),
  ),
  bookWeekly: inOneTransaction(async (desk, input) =>
    bookWeekly(desk, input, await readMember(input.memberId)),
  ),

  async previewWeeklyBooking(input, { caller, now }) {
    const unsaved = new Desk(firestoreArchive(), caller, now);
    return planWeeks(
      unsaved,
      { ...input, weeklyBookingId: 'preview' },
      await readMember(input.memberId),
    );
  },
};
