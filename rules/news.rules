match /announcements/{id} {
  allow read: if signedIn();
}

match /newsReads/{id} {
  function isValid(mark) {
    return hasExactly(['userId', 'announcementId', 'publishedAt'])
      && isText(mark.announcementId, 200)
      && id == mark.announcementId + '_' + mark.userId
      && mark.publishedAt is timestamp;
  }

  allow read: if isSelf(resource.data.userId);
  allow create, update: if writesOwn('userId') && isValid(request.resource.data);
}

match /surveys/{id} {
  allow read: if signedIn();
}

match /surveyResponses/{id} {
  allow read: if isSelf(resource.data.memberId) || isAdmin();
}
