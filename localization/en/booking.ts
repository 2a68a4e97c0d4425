export const booking = {};

export const bookingErrors = {
  noSessionsOrSeats: 'No sessions or seats',
  noSessionsLeft: 'There is no session left.',
  noPackageForDate: 'No package with a session left is valid on that day.',
  classFull: 'The class is full.',
  memberBusy: 'That overlaps another booked class.',
  alreadyBooked: 'This class is already booked.',
  studioClosed: 'The studio is closed on that day.',
  classCancelled: 'The class has been cancelled.',
  cancellationNowLate: 'Free cancellation has just ended.',
};
