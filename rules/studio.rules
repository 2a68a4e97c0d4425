match /studioInfo/{id} {
  allow read: if signedIn();
}
