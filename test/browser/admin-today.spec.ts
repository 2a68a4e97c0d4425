import { LOGINS } from '@/dev/logins';

import { expect, test } from './support/test';
import { addUser } from '../support/people';

test('the packages running out are worked out once for each screen that shows them', async ({
  phone,
}) => {
  let calls = 0;
  phone.page.on('request', (request) => {
    if (request.postData()?.includes('listRenewals')) calls += 1;
  });
  await phone.signIn(await addUser('admin'));
  await phone.button(/\d.*packages running out/).click();
  await expect(phone.text(LOGINS.empty.name)).toBeVisible();
  await expect.poll(() => calls).toBe(2);
});
