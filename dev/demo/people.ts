import { foldText } from '@/domain/input/text';
import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { DAY_MS } from '@/domain/time/calendar-date';
import type { Role } from '@/domain/user';
import { findOrCreateAccount } from '@/functions/src/auth/accounts';
import { writeAll } from '@/functions/src/core/store';

import { LOGINS } from '../logins';

export interface Person {
  id: string;
  name: string;
  email: string;
}

function person(name: string): Person {
  const words = foldText(name).split(' ');
  return { id: words[0] ?? '', name, email: `${words[0]}.${words.at(-1)}@denge.test` };
}

export const SELIN: Person = LOGINS.instructor;
export const DENIZ = person('Deniz Kaya');
export const BURAK = person('Burak Şahin');

export const OTHER_MEMBERS: Person[] = [
  'Işıl Çağlar',
  'Mert Öztürk',
  'Zeynep Koç',
  'Ayşe Güneş',
  'Ece Aydın',
  'İpek Doğan',
  'Emre Kılıç',
  'Melis Erdem',
  'Gizem Polat',
  'Cem Yıldırım',
  'Buse Özkan',
  'Şebnem Uçar',
  'Kerem Taş',
  'Nazlı Bulut',
  'Özge Çetin',
  'Derya Sönmez',
  'Ümit Karaca',
  'Fatma Nurcihan Gülümser Karamustafaoğlu Büyükyıldırımlıoğlu',
].map(person);

export const MEMBERS: Person[] = [LOGINS.member, LOGINS.empty, ...OTHER_MEMBERS];

export async function seedPeople(now: Date): Promise<void> {
  const everyone: [Person, Role][] = [
    [LOGINS.admin, 'admin'],
    ...[SELIN, DENIZ, BURAK].map((instructor): [Person, Role] => [instructor, 'instructor']),
    ...MEMBERS.map((member): [Person, Role] => [member, 'member']),
  ];
  await Promise.all(
    everyone.map(([{ id, name, email }, role], index) =>
      findOrCreateAccount({
        id,
        name,
        email,
        role,
        language: 'en',
        phone: `+9053200001${String(index).padStart(2, '0')}`,
        birthDate: `${1978 + index}-0${(index % 9) + 1}-1${index % 10}`,
        registrationComplete: true,
        signedForms: { health: 1, agreement: 1 },
        createdAt: new Date(now.getTime() - (40 + index * 9) * DAY_MS),
      }),
    ),
  );
  await writeAll('studioInfo', [
    {
      id: STUDIO_INFO_ID,
      name: 'Denge Pilates & Yoga',
      phone: '+902160000000',
      whatsapp: '+905320000000',
      instagramHandle: 'denge.studyo',
    },
  ]);
}
