import { LOGINS } from '@/dev/logins';

import { expect, test } from './support/test';
import { addUser } from '../support/people';

const LOADED_RENEWALS_TILE = /\d.*packages running out/;

/** Returns an array that collects every `listRenewals` request of `page`. */
function recordRenewalRequests(page) {
  const requests = [];
  page.on('request', (request) => {
    if (request.postData()?.includes('listRenewals')) requests.push(request);
  });
  return requests;
}

test('the Today screen calls listRenewals once', async ({ phone }) => {
  const requests = recordRenewalRequests(phone.page);

  await phone.signIn(await addUser('admin'));
  await expect(phone.button(LOADED_RENEWALS_TILE)).toBeVisible();
  await phone.tab('Members').click();
  await phone.loaded();

  expect(requests).toHaveLength(1);
});

test('the renewals screen calls listRenewals once while Today is mounted under it', async ({
  phone,
}) => {
  const requests = recordRenewalRequests(phone.page);

  await phone.signIn(await addUser('admin'), '/today/renewals');
  await phone.text(LOGINS.empty.name).click();
  await phone.loaded();

  expect(requests).toHaveLength(1);
});
