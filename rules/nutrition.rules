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
