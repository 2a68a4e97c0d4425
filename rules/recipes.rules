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
