function teaches(record) {
  return request.auth.uid == record.instructorId && hasRole('instructor');
}

match /instructors/{id} {
  allow read: if signedIn();
}

// A class names no member, so everyone may see which times are taken.
match /classSessions/{id} {
  allow read: if signedIn();
}

match /closures/{id} {
  allow read: if signedIn();
}

match /bookings/{id} {
  allow read: if isSelf(resource.data.memberId) || teaches(resource.data) || isAdmin();
}

match /appointmentRequests/{id} {
  allow read: if isSelf(resource.data.memberId) || teaches(resource.data) || isAdmin();
}

match /weeklyBookings/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}

match /packages/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}

match /sessionHistory/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}
