export type BookingError =
  | 'noSessionsOrSeats'
  | 'noSessionsLeft'
  | 'noPackageForDate'
  | 'classFull'
  | 'memberBusy'
  | 'alreadyBooked'
  | 'studioClosed'
  | 'classCancelled'
  | 'cancellationNowLate';
