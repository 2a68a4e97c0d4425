import type { Localized } from '@/domain/localized';

export interface DemoAnnouncement {
  id: string;
  daysAgo: number;
  picture?: string;
  title: Localized;
  body: Localized;
}

export const ANNOUNCEMENTS: DemoAnnouncement[] = [
  {
    id: 'saturday-class',
    daysAgo: 1,
    picture: 'content/movements/clips/downward-dog.jpg',
    title: { en: 'New Saturday morning class', tr: 'Cumartesi sabahına yeni ders' },
    body: {
      en: 'You asked for a slower start to the weekend, and it is now on the timetable: gentle movement, long stretches and ten quiet minutes at the end.\n\nAll levels are welcome. We have mats, blocks and blankets, so bring only yourself. Ask for a seat from Calendar, and stay for tea afterwards.',
      tr: 'Hafta sonuna daha sakin başlamak istemiştiniz; yeni dersimiz artık programda. Yumuşak akışlar, uzun esnemeler ve sonunda on dakikalık sessizlik sizi bekliyor.\n\nHer seviyeye uygundur. Mat, blok ve battaniye bizden. Takvim’den yer isteyebilir, dersten sonra çaya kalabilirsiniz.',
    },
  },
  {
    id: 'grip-socks',
    daysAgo: 5,
    title: { en: 'Grip socks on the reformers', tr: 'Reformer derslerinde kaymaz çorap' },
    body: {
      en: 'Our reformers have new springs and footbars. The new surface is smoother, so please wear grip socks in every reformer class. If you forget yours, reception will lend you a clean pair.',
      tr: 'Reformerlarımızın yayları ve ayak barları yenilendi. Yeni yüzey daha pürüzsüz olduğu için lütfen her derste kaymaz çorap giyin. Unutursanız resepsiyondan temiz bir çift alabilirsiniz.',
    },
  },
  {
    id: 'breakfast',
    daysAgo: 12,
    picture: 'content/recipes/pictures/berry-oat-bowl.jpg',
    title: { en: 'Thank you for a lovely breakfast', tr: 'Güzel kahvaltı için teşekkürler' },
    body: {
      en: 'Eighteen of you joined our first studio breakfast, and the oat bowls were gone in minutes. Many of you asked for the recipe: it is under Nutrition, in Recipes.',
      tr: 'İlk stüdyo kahvaltımızda on sekiz kişiydik ve yulaf kâseleri dakikalar içinde bitti. Tarifini soran çok oldu; Beslenme sekmesindeki Tarifler’de bulabilirsiniz.',
    },
  },
  {
    id: 'cancelling',
    daysAgo: 26,
    title: { en: 'Cannot make it? Tell us early', tr: 'Gelemeyecekseniz erken haber verin' },
    body: {
      en: 'Evening classes often have a waiting line. Cancel at least 12 hours ahead and your session comes back to you, while someone else gets your seat.',
      tr: 'Akşam derslerinde çoğu zaman sıra bekleyenler oluyor. En az 12 saat önce iptal ederseniz seansınız iade edilir, yeriniz de başka bir üyeye açılır.',
    },
  },
];
