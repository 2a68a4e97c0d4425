rules_version = '2';

service cloud.firestore {
  match /databases/{database}/documents {
    // Whatever no rule allows is denied. Cloud Functions are not bound by these rules.

    function profile() {
      return get(/databases/$(database)/documents/users/$(request.auth.uid)).data;
    }

    // A token outlives a deletion or a demotion by up to an hour, so the profile is checked as well.
    function signedIn() {
      return request.auth != null && profile().role is string;
    }

    function hasRole(role) {
      return request.auth != null && request.auth.token.role == role && profile().role == role;
    }

    function isAdmin() {
      return hasRole('admin');
    }

    function isSelf(userId) {
      return request.auth != null && request.auth.uid == userId && signedIn();
    }

    // For a create or an update: the caller owns the document, both before and after.
    function writesOwn(ownerField) {
      return isSelf(request.resource.data[ownerField])
        && (resource == null || resource.data[ownerField] == request.auth.uid);
    }

    // A delete that is sent twice finds nothing the second time, and is harmless.
    function deletesOwn(ownerField) {
      return resource == null ? signedIn() : isSelf(resource.data[ownerField]);
    }

    function hasExactly(fields) {
      let data = request.resource.data;
      return data.schemaVersion == 1 && data.keys().hasAll(fields) && data.size() == fields.size() + 1;
    }

    function changesOnly(fields) {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(fields);
    }

    function isText(value, longest) {
      return value is string && value.size() <= longest;
    }

    function isInt(value, least, most) {
      return value is int && value >= least && value <= most;
    }

    function isDate(value) {
      return value is string && value.matches('[0-9]{4}-(0[1-9]|1[0-2])-(0[1-9]|[12][0-9]|3[01])');
    }

    // --- Users ---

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

    // --- Forms and documents ---

    match /formTemplates/{id} {
      allow read: if signedIn();
    }

    match /formSubmissions/{id} {
      allow read: if isSelf(resource.data.userId) || isAdmin();
    }

    match /documents/{id} {
      allow read: if isSelf(resource.data.memberId) || isAdmin();
    }

    // --- Classes and sessions ---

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

    // --- The studio and its payments ---

    match /studioInfo/{id} {
      allow read: if signedIn();
    }

    match /installments/{id} {
      allow read: if isSelf(resource.data.memberId) || isAdmin();
    }

    match /payments/{id} {
      allow read: if isSelf(resource.data.memberId) || isAdmin();
    }

    // --- News and surveys ---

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

    // --- Recipes ---

    match /recipes/{id} {
      allow get: if signedIn() && resource == null;
      allow read: if (signedIn() && resource.data.published == true) || isAdmin();
    }

    match /cookbook/{id} {
      allow read: if signedIn();
    }

    match /savedRecipes/{id} {
      allow read: if isSelf(resource.data.memberId);
      allow create, update: if writesOwn('memberId')
        && hasExactly(['memberId', 'recipeId'])
        && isText(request.resource.data.recipeId, 200)
        && id == request.auth.uid + '_' + request.resource.data.recipeId;
      allow delete: if deletesOwn('memberId');
    }

    // --- Nutrition ---

    // The most grams are those that 10,000 kcal has room for.
    match /meals/{id} {
      function isAmount(value, most) {
        return value == null || (value is number && value >= 0 && value <= most);
      }

      function grams(value) {
        return value == null ? 0 : value;
      }

      function hasValidCalories(meal) {
        return meal.kcal == null
          ? 4 * grams(meal.proteinG) + 4 * grams(meal.carbsG) + 9 * grams(meal.fatG) < 10000.5
          : isInt(meal.kcal, 0, 10000);
      }

      function isOwnPhoto(path) {
        return isText(path, 500)
          && path.split('/').size() == 5
          && path.split('/')[0:4] == ['users', request.auth.uid, 'meals', id];
      }

      function isPortion(recipe) {
        return recipe.size() == 3
          && isText(recipe.id, 200)
          && recipe.servings > 0 && recipe.servings <= 100
          && (recipe.imageUrl == null
            || (isText(recipe.imageUrl, 500) && recipe.imageUrl.matches('studio/recipes/.+')));
      }

      function isValid(meal) {
        return hasExactly(['memberId', 'date', 'mealType', 'name', 'kcal', 'proteinG', 'carbsG', 'fatG',
            'photoUrl', 'recipe', 'createdAt'])
          && isDate(meal.date)
          && meal.mealType in ['breakfast', 'lunch', 'dinner', 'snack']
          && isText(meal.name, 120)
          && isAmount(meal.proteinG, 2500)
          && isAmount(meal.carbsG, 2500)
          && isAmount(meal.fatG, 1111)
          && hasValidCalories(meal)
          && (meal.photoUrl == null ? meal.name.trim() != '' : isOwnPhoto(meal.photoUrl))
          && (meal.recipe == null || isPortion(meal.recipe))
          && meal.createdAt is timestamp;
      }

      allow read: if isSelf(resource.data.memberId);
      allow create, update: if writesOwn('memberId') && isValid(request.resource.data);
      allow delete: if deletesOwn('memberId');
    }

    // Rules cannot add up a day's glasses; domain/nutrition/water.ts holds that limit.
    match /waterEntries/{id} {
      function isValid(glass) {
        return hasExactly(['memberId', 'date', 'ml', 'createdAt'])
          && isDate(glass.date)
          && isInt(glass.ml, 1, 2000)
          && glass.createdAt is timestamp;
      }

      allow read: if isSelf(resource.data.memberId);
      allow create, update: if writesOwn('memberId') && isValid(request.resource.data);
      allow delete: if deletesOwn('memberId');
    }

    match /nutritionGoals/{memberId} {
      function isValid(goal) {
        return hasExactly(['memberId', 'kcal', 'proteinG', 'carbsG', 'fatG', 'waterMl', 'glassMl'])
          && goal.memberId == memberId
          && isInt(goal.kcal, 1, 10000)
          && isInt(goal.proteinG, 0, 2500)
          && isInt(goal.carbsG, 0, 2500)
          && isInt(goal.fatG, 0, 1111)
          && isInt(goal.waterMl, 0, 10000)
          && isInt(goal.glassMl, 50, 2000);
      }

      allow get: if isSelf(memberId);
      allow create, update: if isSelf(memberId) && isValid(request.resource.data);
    }

    // --- Programs and workouts ---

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
  }
}
