import { STARTER_TEMPLATES } from '@/content/forms';
import { STARTER_MOVEMENTS } from '@/content/movements';
import { STARTER_PROGRAMS } from '@/content/programs';
import { ANNOUNCEMENTS } from '@/dev/demo/announcements';
import { SURVEYS } from '@/dev/demo/surveys';
import { addDays } from '@/domain/time/calendar-date';
import { studioDate, studioInstant } from '@/domain/time/studio-time';

import { profile } from './open-app';
import { admin, instructors, members, smallStudio } from '../../support/memory-booking';
import { sampleRecipe } from '../../support/recipes';

export const PEOPLE = {
  member: profile('member', { id: members[0].id }),
  unregistered: profile('member', {
    id: 'newcomer',
    registrationComplete: false,
    signedForms: { health: 0, agreement: 0 },
  }),
  instructor: profile('instructor', { id: instructors[0].id, name: 'Selin Aksoy' }),
  admin: profile('admin', { id: admin.id, name: 'Defne Arslan' }),
};

const listed = (table, details) =>
  Object.entries(table).map(([id, content]) => ({ ...(content as object), id, ...details }));

/** A little of everything. The member has booked the class `mat`, and another waits for it. */
export async function sampleStudio() {
  const now = new Date();
  const day = (offset) => addDays(studioDate(now), offset);
  const [member, other] = members;
  const owned = { memberId: member.id, packageId: member.id, createdAt: now };

  const studio = Object.assign(smallStudio(), { now });
  const terms = { name: 'Mat 10', startDate: day(-9), endDate: day(60), price: 900_000 };
  for (const sold of studio.all('packages'))
    studio.add('packages', { ...sold, ...terms, createdAt: now });
  await studio.call(admin, 'createClass', {
    ...{ classId: 'mat', title: 'Mat', type: 'pilates', instructorId: instructors[0].id },
    ...{ date: day(2), time: '19:00', durationMin: 50, capacity: 4, weeks: 2 },
  });
  await studio.call(admin, 'bookMember', { bookingId: 'b', memberId: member.id, classId: 'mat' });
  await studio.call(other, 'requestAppointment', {
    requestId: 'r',
    target: { classId: 'mat' },
    note: '',
  });

  return {
    ...Object.fromEntries([...studio.books.keys()].map((book) => [book, studio.all(book)])),
    users: Object.values(PEOPLE),
    studioInfo: [
      {
        id: 'main',
        name: 'Moda',
        phone: '+902165554433',
        whatsapp: '+905320000000',
        instagramHandle: 'moda',
      },
    ],
    installments: [
      { ...owned, id: 'i', dueDate: day(-1), amount: 900_000, paidAmount: 100_000, paidAt: null },
    ],
    payments: [
      {
        ...owned,
        id: 'p',
        installmentId: 'i',
        payerName: 'Elif Yılmaz',
        amount: 100_000,
        date: day(0),
        method: 'cash',
        reversal: null,
      },
    ],
    documents: [
      {
        ...owned,
        id: 'd',
        title: 'Invoice 1',
        kind: 'invoice',
        fileKind: 'pdf',
        form: null,
        fileUrl: `users/${member.id}/documents/d/one`,
      },
    ],
    formTemplates: listed(STARTER_TEMPLATES, { version: 1, publishedAt: now }),
    movements: listed(STARTER_MOVEMENTS, {
      videoUrl: 'studio/movements/any/video',
      thumbnailUrl: 'studio/movements/any/thumbnail',
      archived: false,
    }),
    programs: listed(STARTER_PROGRAMS, {
      ownerId: null,
      coverMovementId: 'cat-cow',
      archived: false,
      updatedAt: now,
    }),
    recipes: [sampleRecipe()],
    announcements: [
      {
        ...ANNOUNCEMENTS[0],
        imageUrl: null,
        blurhash: null,
        imageRatio: null,
        publishedAt: now,
        notified: true,
      },
    ],
    surveys: [
      {
        ...SURVEYS[0],
        publishedAt: now,
        closesAt: studioInstant(day(5)),
        revision: 1,
        locked: false,
        notified: true,
      },
    ],
  };
}
