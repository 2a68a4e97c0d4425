import { Transaction } from 'firebase-admin/firestore';
import chunk from 'lodash/chunk';
import sharp from 'sharp';

import { newProfile } from '@/functions/src/auth/accounts';
import { db } from '@/functions/src/core/firebase';
import { collection, read, readAll, writeAll } from '@/functions/src/core/store';
import { findFile, storeFile } from '@/functions/src/media/files';
import { saveAnnouncement } from '@/functions/src/news/announcements';

import { callAs, eraseEverything } from '../support/emulators';
import { inboxOf, inEnglish } from '../support/news';
import { addUser } from '../support/people';

const draft = {
  id: 'holiday',
  title: { en: 'Holiday hours', tr: 'Bayram saatleri' },
  body: inEnglish('We close\nearly on Friday.'),
  imageUrl: null,
};
const stored = () => read(collection('announcements').doc(draft.id));

let admin;

// An announcement goes to the whole studio, so each test has one to itself.
beforeEach(async () => {
  await eraseEverything();
  admin = await addUser('admin');
});
afterAll(eraseEverything);

test('those who want news are told once, in their language, and an edit tells nobody again', async () => {
  const member = await addUser('member', { language: 'tr', pushOptIn: false });
  const uninterested = await addUser('member', { newsOptIn: false });
  await Promise.all([1, 2].map(() => callAs(admin, 'saveAnnouncement', draft)));
  const { publishedAt } = await stored();

  const newcomer = await addUser();
  await callAs(admin, 'saveAnnouncement', { ...draft, title: inEnglish('Corrected') });

  expect(await stored()).toMatchObject({ title: inEnglish('Corrected'), publishedAt });
  expect(await inboxOf(member)).toMatchObject([
    {
      topic: 'news',
      title: 'Bayram saatleri',
      body: 'We close early on Friday.',
      link: '/news/holiday',
    },
  ]);
  for (const user of [uninterested, newcomer, admin]) expect(await inboxOf(user)).toEqual([]);
});

test('its picture must have arrived, and goes with it, as do its notifications and read marks', async () => {
  const member = await addUser();
  const withPicture = { ...draft, imageUrl: 'studio/announcements/holiday/poster' };
  await expect(callAs(admin, 'saveAnnouncement', withPicture)).rejects.toThrow('fileMissing');

  const poster = sharp({ create: { width: 80, height: 100, channels: 3, background: 'teal' } });
  await storeFile(withPicture.imageUrl, 'picture', await poster.jpeg().toBuffer());
  await callAs(admin, 'saveAnnouncement', withPicture);
  expect(await stored()).toMatchObject({ imageRatio: 0.8, blurhash: expect.any(String) });
  await writeAll('newsReads', [{ id: 'mark', userId: member.id, announcementId: draft.id }]);

  await callAs(admin, 'deleteAnnouncement', { id: draft.id });
  await callAs(admin, 'deleteAnnouncement', { id: draft.id });
  expect(await stored()).toBeUndefined();
  expect(await findFile(withPicture.imageUrl)).toBeUndefined();
  expect(await inboxOf(member)).toEqual([]);
  expect(await readAll(collection('newsReads'))).toEqual([]);
});

test('it reaches each of 2,000 members once, after failing halfway and being sent twice more', async () => {
  const ids = Array.from({ length: 2000 }, (_, index) => `member-${1000 + index}`);
  for (const some of chunk(ids, 500)) {
    const batch = db.batch();
    for (const id of some)
      batch.set(
        collection('users').doc(id),
        newProfile(id, { email: `${id}@example.com`, language: 'en' }),
      );
    await batch.commit();
  }

  const { set } = Transaction.prototype;
  const failing = jest
    .spyOn(Transaction.prototype, 'set')
    .mockImplementation(function (reference, record) {
      if (record.userId === ids[1000]) throw new Error('The server fell over');
      return set.call(this, reference, record);
    });
  await expect(saveAnnouncement(draft, { caller: admin, now: new Date() })).rejects.toThrow(
    'fell over',
  );
  failing.mockRestore();
  const [early] = await inboxOf({ id: ids[0] });
  await collection('notifications').doc(early.id).update({ read: true });
  expect(await inboxOf({ id: ids[1999] })).toEqual([]);
  expect(await stored()).toMatchObject({ notified: false });

  await callAs(admin, 'saveAnnouncement', draft);
  await callAs(admin, 'saveAnnouncement', draft);

  const delivered = await readAll(collection('notifications'));
  expect(delivered.map(({ userId }) => userId).sort()).toEqual(ids);
  expect(delivered.filter((message) => message.read)).toEqual([{ ...early, read: true }]);
  expect(await stored()).toMatchObject({ notified: true });
});
