import { drawnSignature } from '@/dev/demo/signature';
import { PERSONAL_DATA } from '@/domain/account/personal-data';
import { DAY_MS } from '@/domain/time/calendar-date';
import { deleteAccount } from '@/functions/src/account/delete-account';
import { setTeaching } from '@/functions/src/booking/people';
import { auth, db } from '@/functions/src/core/firebase';
import { collection, read, writeAll } from '@/functions/src/core/store';
import { storeFile } from '@/functions/src/media/files';
import { loadFormTemplates } from '@/scripts/setup/load-form-templates';

import { callAs, eraseEverything, eventually } from '../support/emulators';
import { addNewcomer, signForms } from '../support/forms';
import { addPackage, addUser, day, uniqueId } from '../support/people';

const NAME = 'Şebnem Uçaroğlu';

/** Every document, with its path, as text. It asks Firestore which collections there are. */
async function wholeDatabase() {
  const snapshots = await Promise.all((await db.listCollections()).map((one) => one.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map((found) => ({
      id: found.id,
      in: found.ref.parent.id,
      fields: found.data(),
      text: `${found.ref.path} ${JSON.stringify({ ...found.data(), bytes: undefined })}`,
    }));
}

const mentioning = async (...traces) =>
  (await wholeDatabase()).filter(({ text }) => traces.some((trace) => text.includes(trace)));
const collectionsOf = (records) => [...new Set(records.map((record) => record.in))].sort();

let admin;

async function addInstructor(name) {
  const instructor = await addUser('instructor', { name });
  await db.runTransaction((transaction) => setTeaching(transaction, instructor, true, new Date()));
  return instructor;
}

async function addClass(instructor, time, weeks = 1) {
  const classId = uniqueId('class');
  await callAs(admin, 'createClass', {
    classId,
    weeks,
    time,
    title: 'Mat',
    type: 'pilates',
    instructorId: instructor.id,
    date: day(3),
    durationMin: 50,
    capacity: 8,
  });
  return classId;
}

async function addPicture(member, folder) {
  const path = `users/${member.id}/${folder}/file`;
  await storeFile(path, 'picture', Buffer.from((await drawnSignature()).split(',')[1], 'base64'));
  return path;
}

/** A member who has used every part of the app. */
async function addLongTimeMember() {
  const member = await addNewcomer();
  const memberId = member.id;
  await signForms(member, { name: NAME, answers: { spine: { yes: true, note: 'Bel fıtığı' } } });
  const { id: packageId } = await addPackage(member);
  const instructor = await addInstructor('Selin Aksoy');
  const [booked, asked] = [
    await addClass(instructor, '10:00', 2),
    await addClass(instructor, '12:00'),
  ];
  await callAs(admin, 'bookWeekly', { weeklyBookingId: 'weekly', memberId, classId: booked });
  await callAs(member, 'requestAppointment', {
    requestId: 'request',
    target: { classId: asked },
    note: 'Bel fıtığı',
  });
  await callAs(admin, 'correctSessions', {
    correctionId: 'correction',
    packageId,
    delta: 1,
    reason: `${NAME} came on Sunday`,
  });
  for (const kind of ['invoice', 'other']) {
    const fileUrl = await addPicture(member, `documents/${kind}`);
    const document = { id: kind, memberId, kind, title: kind, fileKind: 'picture', fileUrl };
    await callAs(admin, 'addDocument', document);
  }

  const written = {
    installments: { memberId, packageId },
    payments: { memberId, packageId, payerName: NAME },
    meals: { memberId, photoUrl: await addPicture(member, 'meals/one') },
    waterEntries: { memberId },
    nutritionGoals: { memberId, id: memberId },
    savedRecipes: { memberId },
    programs: { ownerId: memberId },
    workoutLogs: { memberId },
    newsReads: { userId: memberId },
    surveyResponses: { memberId, memberName: NAME },
  };
  await Promise.all(
    Object.entries(written).map(([name, record]) => writeAll(name, [{ id: 'one', ...record }])),
  );
  return { member, classIds: [booked, asked] };
}

beforeAll(async () => {
  await eraseEverything();
  await loadFormTemplates(new Date());
  admin = await addUser('admin');
});

describe('a long-time member', () => {
  let member, classIds;
  beforeAll(async () => ({ member, classIds } = await addLongTimeMember()));

  test('who changes their name is found and listed under the new one', async () => {
    await collection('users').doc(member.id).update({ name: 'Şebnem Çınar' });
    await eventually(async () => {
      expect(collectionsOf(await mentioning('Şebnem Çınar'))).toEqual([
        'appointmentRequests',
        'bookings',
        'surveyResponses',
        'users',
      ]);
      expect((await read(collection('users').doc(member.id))).searchTokens).toContain('cinar');
    });
  });

  test('downloads every record of their own, and nobody else’s', async () => {
    await writeAll('meals', [{ id: 'foreign', memberId: admin.id }]);
    const { records } = JSON.parse((await callAs(member, 'exportMyData')).json);
    const held = collectionsOf(await mentioning(member.id)).filter(
      (name) => !['mediaFiles', 'mailQueue'].includes(name),
    );

    expect(held.filter((name) => !records[name]?.length)).toEqual([]);
    expect(records.meals).toHaveLength(1);
    expect(records.notifications.every(({ userId }) => userId === member.id)).toBe(true);
    expect(JSON.stringify(records.formSubmissions)).toContain('Bel fıtığı');
    // What the deletion test does not fill, it cannot vouch for.
    const unfilled = Object.keys(PERSONAL_DATA).filter(
      (name) => PERSONAL_DATA[name].length > 0 && !held.includes(name),
    );
    expect(unfilled).toEqual(['mailQueue', 'instructors', 'classSessions']);
  });

  test('is left in payment records only, even when the first deletion fails halfway', async () => {
    jest.spyOn(auth, 'deleteUser').mockRejectedValueOnce(new Error('cut off'));
    await expect(deleteAccount(member.id, { caller: member, now: new Date() })).rejects.toThrow(
      'cut off',
    );
    await callAs(member, 'deleteMyAccount');
    await callAs(admin, 'deleteMember', { memberId: member.id });

    const left = await mentioning(member.id, member.email, 'Şebnem', '5321112233', 'Bel fıtığı');
    expect(collectionsOf(left)).toEqual([
      'documents',
      'installments',
      'mediaFiles',
      'packages',
      'payments',
      'sessionHistory',
    ]);
    expect(collectionsOf(await mentioning('Şebnem'))).toEqual(['payments']);

    const everything = await wholeDatabase();
    const within = (name) => everything.filter((record) => record.in === name);
    expect(within('documents').map(({ id }) => id)).toEqual(['invoice']);
    const [file, ...otherFiles] = within('mediaFiles');
    expect([file.fields.path, ...otherFiles]).toEqual([within('documents')[0].fields.fileUrl]);
    expect(within('mediaChunks').filter(({ id }) => !id.startsWith(file.id))).toEqual([]);

    await expect(auth.getUser(member.id)).rejects.toMatchObject({ code: 'auth/user-not-found' });
    for (const id of classIds)
      expect(await read(collection('classSessions').doc(id))).toMatchObject({
        seatsTaken: 0,
        line: [],
      });
  });
});

test('an instructor hands over coming classes first, and leaves past ones without a name', async () => {
  const leaving = await addInstructor('Burak Şahinoğlu');
  const successor = await addInstructor('Deniz Kaya');
  const [past] = [await addClass(leaving, '15:00'), await addClass(leaving, '17:00')];
  const member = await addUser();
  await addPackage(member);
  await callAs(admin, 'bookMember', { bookingId: 'past', memberId: member.id, classId: past });
  const lastWeek = { startsAt: new Date(Date.now() - 7 * DAY_MS) };
  await collection('classSessions').doc(past).update(lastWeek);
  await collection('bookings').doc('past').update(lastWeek);

  expect((await callAs(leaving, 'exportMyData')).json).not.toContain(member.id);
  await expect(callAs(leaving, 'deleteMyAccount')).rejects.toThrow('handOverFirst');
  await callAs(admin, 'handOverClasses', {
    fromInstructorId: leaving.id,
    toInstructorId: successor.id,
  });
  await callAs(leaving, 'deleteMyAccount');

  await eventually(async () => expect(await mentioning(leaving.id, 'Şahinoğlu')).toEqual([]));
  expect(await read(collection('bookings').doc('past'))).toMatchObject({ memberId: member.id });
});

test('the last admin cannot leave, not even by two leaving at once', async () => {
  await expect(callAs(admin, 'deleteMyAccount')).rejects.toThrow('lastAdmin');
  await expect(callAs(admin, 'deleteMember', { memberId: admin.id })).rejects.toThrow('lastAdmin');

  const both = [admin, await addUser('admin')];
  const outcomes = await Promise.allSettled(both.map((one) => callAs(one, 'deleteMyAccount')));
  expect(outcomes.map(({ reason }) => reason?.message).sort()).toEqual(['lastAdmin', undefined]);
  expect((await collection('users').where('role', '==', 'admin').get()).size).toBe(1);
});
