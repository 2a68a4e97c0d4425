import type { BookingEvent, BookingEventKind } from '@/domain/booking/events';
import { formatsFor } from '@/domain/formats';
import type { Localized } from '@/domain/localized';

import type { Message } from '../notifications/notify';

interface Wording {
  title: Localized;
  /** Follows the line that names the class. */
  more?: Localized;
  /** Where a tap leads, if not to the class. */
  link?: string;
  alsoByMail?: boolean;
}

const WORDINGS: Record<BookingEventKind, Wording> = {
  requested: { title: { en: 'New request', tr: 'Yeni talep' }, link: '/requests' },
  approved: {
    title: { en: 'Your request is approved', tr: 'Talebiniz onaylandı' },
    alsoByMail: true,
  },
  declined: {
    title: { en: 'Your request was declined', tr: 'Talebiniz onaylanmadı' },
    link: '/calendar?view=requests',
    alsoByMail: true,
  },
  booked: {
    title: { en: 'The studio booked you in', tr: 'Stüdyo yerinizi ayırdı' },
    alsoByMail: true,
  },
  memberCancelled: { title: { en: 'A member cancelled', tr: 'Bir üye iptal etti' } },
  seatFreed: {
    title: { en: 'A seat is free', tr: 'Bir yer boşaldı' },
    more: { en: 'Members are waiting in line for it.', tr: 'Sırada bekleyen üyeler var.' },
  },
  studioCancelled: {
    title: { en: 'Your class is cancelled', tr: 'Dersiniz iptal edildi' },
    more: {
      en: 'What it cost is back in your package.',
      tr: 'Seans hakkınız paketinize iade edildi.',
    },
    alsoByMail: true,
  },
  moved: {
    title: { en: 'Your class has a new time', tr: 'Dersinizin saati değişti' },
    more: {
      en: 'If it does not suit you, cancelling is free until it starts.',
      tr: 'Size uymuyorsa ders başlayana kadar ücretsiz iptal edebilirsiniz.',
    },
    alsoByMail: true,
  },
  changed: {
    title: { en: 'Your class has changed', tr: 'Dersinizde değişiklik var' },
    alsoByMail: true,
  },
  scheduleChanged: { title: { en: 'Your schedule has changed', tr: 'Ders programınız değişti' } },
  scheduleCancelled: {
    title: { en: 'A class is off your schedule', tr: 'Bir ders programınızdan çıktı' },
    link: '/schedule',
  },
  waived: {
    title: { en: 'A session was returned to you', tr: 'Bir seansınız iade edildi' },
    link: '/sessions',
  },
};

const PRIVATE_SESSION: Localized = { en: 'Private session', tr: 'Özel ders' };

export function messageFor({
  kind,
  classId,
  about,
  member,
  reason,
  count = 1,
}: BookingEvent): Message {
  const { title, more, link = `/classes/${classId}`, alsoByMail } = WORDINGS[kind];
  // Staff hear of their own classes, so only a member needs the instructor's name.
  const named =
    member ?? (alsoByMail ? { id: about.instructorId, name: about.instructorName } : undefined);
  return {
    topic: 'classes',
    link,
    alsoByMail,
    aboutUserId: named?.id,
    text(language) {
      const when = formatsFor(language).dateTime(about.startsAt, 'weekdayDayMonthShort');
      const sentences = [
        `${[about.title || PRIVATE_SESSION[language], when, named?.name].filter(Boolean).join(' · ')}.`,
        count > 1 &&
          {
            en: `This concerns ${count} classes in all.`,
            tr: `Toplam ${count} ders için geçerli.`,
          }[language],
        more?.[language],
        reason && `“${reason}”`,
      ];
      return { title: title[language], body: sentences.filter(Boolean).join(' ') };
    },
  };
}
