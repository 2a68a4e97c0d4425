match /formTemplates/{id} {
  allow read: if signedIn();
}

match /formSubmissions/{id} {
  allow read: if isSelf(resource.data.userId) || isAdmin();
}

match /documents/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}
