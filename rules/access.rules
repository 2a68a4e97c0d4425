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
