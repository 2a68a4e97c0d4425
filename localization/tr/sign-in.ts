import type { Translation } from '../dictionary';
import type * as en from '../en/sign-in';

export const signIn: Translation<typeof en.signIn> = {
  welcome: 'Denge’ye hoş geldiniz',
  tagline: 'Dersleriniz, programlarınız ve öğünleriniz tek yerde.',
  email: 'E-posta adresi',
  emailExample: 'siz@ornek.com',
  sendCode: 'Kod gönder',
  noPassword: 'Size altı haneli bir kod göndeririz. Şifre gerekmez.',
  checkMail: 'E-postanıza bakın',
  sentTo: '{{email}} adresine altı haneli bir kod gönderdik.',
  code: 'Giriş kodu',
  submit: 'Giriş yap',
  resend: 'Yeni kod gönder',
  resendIn: 'Yeni kod için {{seconds}} sn',
  resent: 'Yeni kod yolda.',
  otherAddress: 'Başka bir adres kullan',
  notice: 'KVKK aydınlatma metni',
};

export const signInErrors: Translation<typeof en.signInErrors> = {
  codeWrong: 'Kod doğru değil. Altı haneyi kontrol edip tekrar deneyin.',
  codeExpired: 'Kodun süresi doldu. Yeni bir kod isteyin.',
  tooManyTries: 'Çok fazla deneme yapıldı. Yeni bir kod isteyin.',
  tooManyCodes: 'Çok fazla kod istendi. {{minutes}} dk sonra tekrar deneyin.',
  mailFailed: 'E-postayı gönderemedik. Adresi kontrol edip tekrar deneyin.',
};
