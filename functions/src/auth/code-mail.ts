import { CODE_LIFETIME_MINUTES } from '@/domain/auth/code';
import type { Language } from '@/domain/localized';

export function codeMail(code: string, language: Language): { subject: string; body: string } {
  return {
    tr: {
      subject: `Denge giriş kodunuz: ${code}`,
      body: `Giriş kodunuz: ${code}\n\nKod ${CODE_LIFETIME_MINUTES} dakika geçerlidir ve bir kez kullanılır. Kodu siz istemediyseniz bu e-postayı yok sayabilirsiniz.`,
    },
    en: {
      subject: `Your Denge sign-in code: ${code}`,
      body: `Your sign-in code is ${code}\n\nIt works once, for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this e-mail.`,
    },
  }[language];
}
