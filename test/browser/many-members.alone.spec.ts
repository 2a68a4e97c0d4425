import times from 'lodash/times';

import { newProfile } from '@/functions/src/auth/accounts';
import { writeAll } from '@/functions/src/core/store';

import { addUser } from '../support/people';
import { documentsRead } from './support/calendar';
import { expect, test } from './support/test';

test.use({ studio: 'empty' });

test('with 2,000 members the list reads at most 50, and pages and searches the rest', async ({
  phone,
}) => {
  const member = (id, name) => newProfile(id, { name, email: `${id}@example.com`, language: 'tr' });
  await writeAll('users', [
    ...times(1999, (index) => member(`m${index}`, `Ayşe ${1000 + index}`)),
    member('last', 'Şükrü Işık'),
  ]);

  await phone.signIn(await addUser('admin', { name: 'Zerrin Ak' }), '/members');
  await expect(phone.text('Ayşe 1039')).toBeVisible();
  expect((await documentsRead(phone)).users).toBeLessThanOrEqual(50);

  await phone.button('Show more').click();
  await expect(phone.text('Ayşe 1079')).toBeVisible();
  await phone.field('Search name, phone or e-mail').fill('ISIK suk');
  await expect(phone.button(/Unsigned$/)).toHaveText([/Şükrü Işık/]);
});
