function isProgramText(value, longest) {
  return value.size() == 2 && isText(value.tr, longest) && isText(value.en, longest);
}

match /movements/{id} {
  allow read: if signedIn();
}

// A studio program has no owner, so only the server can write it.
match /programs/{id} {
  // Rules have no loops and a budget of 1,000 expressions, so the 140 items are checked in domain/.
  function isDay(days, index) {
    return days.size() <= index
      || (days[index].size() == 2
        && days[index].dayIndex == index
        && days[index].items is list
        && isInt(days[index].items.size(), 1, 20));
  }

  function areDays(days) {
    return days is list
      && isInt(days.size(), 1, 7)
      && isDay(days, 0) && isDay(days, 1) && isDay(days, 2) && isDay(days, 3)
      && isDay(days, 4) && isDay(days, 5) && isDay(days, 6);
  }

  function isValid(program) {
    return hasExactly(['ownerId', 'name', 'description', 'discipline', 'level', 'days',
        'coverMovementId', 'archived', 'updatedAt'])
      && isProgramText(program.name, 60)
      && (program.name.tr + program.name.en).trim() != ''
      && isProgramText(program.description, 600)
      && program.discipline in ['pilates', 'yoga']
      && program.level in [null, 'beginner', 'intermediate', 'advanced']
      && isText(program.coverMovementId, 200)
      && program.archived == false
      && program.updatedAt is timestamp
      && areDays(program.days);
  }

  allow read: if (resource.data.ownerId == null && signedIn()) || isSelf(resource.data.ownerId);
  allow create, update: if writesOwn('ownerId') && isValid(request.resource.data);
  allow delete: if deletesOwn('ownerId');
}

match /workoutLogs/{id} {
  function isValid(log) {
    return hasExactly(['memberId', 'programId', 'programName', 'dayIndex', 'date', 'startedAt',
        'finishedAt', 'activeSeconds', 'completedSets', 'totalSets'])
      && isText(log.programId, 200)
      && isProgramText(log.programName, 60)
      && isInt(log.dayIndex, 0, 6)
      && isDate(log.date)
      && log.startedAt is timestamp
      && log.finishedAt is timestamp
      && log.finishedAt >= log.startedAt
      && isInt(log.activeSeconds, 0, 86400)
      && isInt(log.totalSets, 1, 200)
      && isInt(log.completedSets, 1, log.totalSets);
  }

  allow read: if isSelf(resource.data.memberId);
  allow create, update: if writesOwn('memberId') && isValid(request.resource.data);
  allow delete: if deletesOwn('memberId');
}
