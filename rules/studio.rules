match /studioInfo/{id} {
  allow read: if signedIn();
}

match /installments/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}

match /payments/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}
