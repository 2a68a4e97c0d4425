export type SignInError =
  'codeWrong' | 'codeExpired' | 'tooManyTries' | 'tooManyCodes' | 'mailFailed';
