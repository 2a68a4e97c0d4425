import type { Localized } from '@/domain/localized';

const en = {
  health: 'Health declaration',
  agreement: 'Membership agreement',
  version: 'Version',
  member: 'Member',
  birthDate: 'Date of birth',
  phone: 'Phone',
  email: 'E-mail',
  yes: 'Yes',
  no: 'No',
  notice: 'Data protection notice',
  noticeShown: (version: number) => `Version ${version} was shown to the member before signing.`,
  consent: 'Explicit consent',
  consentGiven: 'The member ticked “I give my explicit consent”.',
  signature: 'Signature',
  signedAt: (when: string) => `Signed in the app on ${when} (Türkiye time, UTC+03:00)`,
  codePoints: '[U+…] stands for a character that this typeface lacks, by its Unicode number.',
};

export const PDF_WORDS: Localized<typeof en> = {
  en,
  tr: {
    health: 'Sağlık beyanı',
    agreement: 'Üyelik sözleşmesi',
    version: 'Sürüm',
    member: 'Üye',
    birthDate: 'Doğum tarihi',
    phone: 'Telefon',
    email: 'E-posta',
    yes: 'Evet',
    no: 'Hayır',
    notice: 'KVKK aydınlatma metni',
    noticeShown: (version) => `İmzadan önce üyeye ${version}. sürüm gösterildi.`,
    consent: 'Açık rıza',
    consentGiven: 'Üye “Açık rıza veriyorum” kutusunu işaretledi.',
    signature: 'İmza',
    signedAt: (when) => `Uygulamada imzalandı: ${when} (Türkiye saati, UTC+03:00)`,
    codePoints: '[U+…], bu yazı tipinde bulunmayan bir karakteri Unicode numarasıyla gösterir.',
  },
};
