import { auth } from '@/functions/src/core/firebase';
import { collection, read } from '@/functions/src/core/store';

import { callAs, callFunction, eraseEverything, eventually, mailTo } from '../support/emulators';
import { addUser, uniqueId } from '../support/people';
import { addBooking, addClass, addInstructor, addMember } from '../support/schedule';

let admin;
beforeAll(async () => {
  await eraseEverything();
  admin = await addUser('admin');
});

const changeRole = (user, role) =>
  callAs(admin, 'changeRole', { userId: user.id, role, alsoTeaches: false });

test('a member added at the desk finds that record at their first sign-in', async () => {
  const email = `${uniqueId()}@example.com`;
  const typed = {
    name: ' Işıl  Çağlar',
    email: ` ${email.toUpperCase()}`,
    phone: '0532 111 22 33',
  };
  const { userId } = await callAs(admin, 'addPerson', { ...typed, role: 'member' });
  expect(await callAs(admin, 'addPerson', { ...typed, role: 'member' })).toEqual({ userId });
  await expect(callAs(admin, 'addPerson', { ...typed, role: 'admin' })).rejects.toThrow(
    'emailTaken',
  );

  await callFunction('requestSignInCode', { email, language: 'tr' });
  const [{ code }] = await mailTo(email);
  const { token } = await callFunction('verifySignInCode', { email, code, language: 'tr' });
  expect(JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString()).uid).toBe(userId);
  expect(await read(collection('users').doc(userId))).toMatchObject({
    name: 'Işıl Çağlar',
    phone: '+905321112233',
    registrationComplete: false,
  });
});

test('a corrected name reaches the bookings, and an address cannot be another’s', async () => {
  const member = await addMember();
  const bookingId = await addBooking(member, await addClass(await addInstructor()));
  const correct = (email) =>
    callAs(admin, 'updatePerson', {
      userId: member.id,
      name: 'Ada Er',
      email,
      phone: '',
      birthDate: '',
    });
  await expect(correct(admin.email)).rejects.toThrow('emailTaken');
  await correct(`new-${member.email}`);
  expect((await auth.getUser(member.id)).email).toBe(`new-${member.email}`);
  await eventually(async () =>
    expect((await read(collection('bookings').doc(bookingId))).memberName).toBe('Ada Er'),
  );
});

test('an instructor with coming classes hands them over first', async () => {
  const [leaving, staying] = [await addInstructor(), await addInstructor('Alev Ok')];
  const { id } = await addClass(leaving);
  await expect(changeRole(leaving, 'member')).rejects.toThrow('handOverFirst');
  await callAs(admin, 'handOverClasses', {
    fromInstructorId: leaving.id,
    toInstructorId: staying.id,
  });
  await changeRole(leaving, 'member');
  expect((await auth.getUser(leaving.id)).customClaims).toEqual({ role: 'member' });
  expect((await read(collection('instructors').doc(leaving.id))).active).toBe(false);
  expect((await read(collection('classSessions').doc(id))).instructorName).toBe('Alev Ok');
});

test('the last admin cannot be demoted', async () => {
  await expect(changeRole(admin, 'member')).rejects.toThrow('lastAdmin');
  await changeRole(await addUser(), 'admin');
  await changeRole(admin, 'member');
  expect((await read(collection('users').doc(admin.id))).role).toBe('member');
});
