match /users/{userId} {
  function isValid(user) {
    return isText(user.name, 80)
      && (user.name.trim() != '' || resource.data.name == '')
      && user.phone.matches('([+][1-9][0-9]{6,14})?')
      && user.language in ['tr', 'en']
      && user.pushOptIn is bool
      && user.newsOptIn is bool;
  }

  // Not isSelf: the app learns that an account is gone by finding no profile.
  allow get: if request.auth.uid == userId;
  allow read: if isAdmin();
  allow update: if isSelf(userId)
    && changesOnly(['name', 'phone', 'language', 'pushOptIn', 'newsOptIn'])
    && isValid(request.resource.data);
}

match /notifications/{id} {
  allow read: if isSelf(resource.data.userId);
  allow update: if writesOwn('userId') && changesOnly(['read']) && request.resource.data.read is bool;
}
