import type { HealthQuestion } from '@/domain/account/records';
import type { Localized } from '@/domain/localized';

export const HEALTH_DECLARATION: Localized = {
  en: 'My answers below are true and complete as far as I know. I will tell the studio if my health changes, and I understand that classes are no substitute for medical advice.',
  tr: 'Aşağıdaki yanıtlarım bildiğim kadarıyla doğru ve eksiksizdir. Sağlık durumum değişirse stüdyoya bildireceğim. Derslerin hekim tavsiyesinin yerini tutmadığını biliyorum.',
};

export const HEALTH_QUESTIONS: HealthQuestion[] = [
  {
    id: 'heart',
    text: {
      en: 'Do you have a heart condition, or high or low blood pressure?',
      tr: 'Kalp rahatsızlığınız, yüksek ya da düşük tansiyonunuz var mı?',
    },
  },
  {
    id: 'dizziness',
    text: {
      en: 'In the past year, have you had chest pain, dizziness or fainting?',
      tr: 'Son bir yılda göğüs ağrısı, baş dönmesi ya da bayılma yaşadınız mı?',
    },
  },
  {
    id: 'spine',
    text: {
      en: 'Do you have a back or neck problem, such as a slipped disc or scoliosis?',
      tr: 'Fıtık ya da skolyoz gibi bir bel veya boyun sorununuz var mı?',
    },
  },
  {
    id: 'joints',
    text: {
      en: 'Do you have a joint, muscle or bone problem, including osteoporosis?',
      tr: 'Kemik erimesi dahil bir eklem, kas ya da kemik sorununuz var mı?',
    },
  },
  {
    id: 'surgery',
    text: {
      en: 'Have you had an operation or a serious injury in the past two years?',
      tr: 'Son iki yılda ameliyat ya da ciddi bir sakatlık geçirdiniz mi?',
    },
  },
  {
    id: 'pregnancy',
    text: {
      en: 'Are you pregnant, or have you given birth in the past six months?',
      tr: 'Hamile misiniz ya da son altı ayda doğum yaptınız mı?',
    },
  },
  {
    id: 'chronic',
    text: {
      en: 'Do you have a long-term condition, such as asthma, diabetes, epilepsy or glaucoma?',
      tr: 'Astım, diyabet, epilepsi ya da göz tansiyonu gibi kronik bir hastalığınız var mı?',
    },
  },
  {
    id: 'medicine',
    text: {
      en: 'Do you take medicine regularly, or has a doctor told you to limit exercise?',
      tr: 'Düzenli ilaç kullanıyor musunuz ya da hekiminiz egzersizi kısıtladı mı?',
    },
  },
];
