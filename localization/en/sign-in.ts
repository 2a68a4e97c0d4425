export const signIn = {
  welcome: 'Welcome to Denge',
  tagline: 'Your classes, programs and meals in one place.',
  email: 'E-mail address',
  emailExample: 'you@example.com',
  sendCode: 'Send me a code',
  noPassword: 'We e-mail you six digits. No password needed.',
  checkMail: 'Check your e-mail',
  sentTo: 'We sent six digits to {{email}}.',
  code: 'Sign-in code',
  submit: 'Sign in',
  resend: 'Send a new code',
  resendIn: 'Send a new code in {{seconds}} s',
  resent: 'A new code is on its way.',
  otherAddress: 'Use another address',
  notice: 'Data protection notice',
};

export const signInErrors = {
  codeWrong: 'That code is not right. Check the six digits and try again.',
  codeExpired: 'That code has expired. Ask for a new one.',
  tooManyTries: 'Too many tries. Ask for a new code.',
  tooManyCodes: 'Too many codes were asked for. Try again in {{minutes}} min.',
  mailFailed: 'We could not send the e-mail. Check the address and try again.',
};
