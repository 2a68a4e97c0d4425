import { LOGINS } from '@/dev/logins';
import { sellPackage } from '@/functions/src/studio/packages';

import { addUser, day, uniqueId } from '../support/people';
import { expect, test } from './support/test';

test('from Today, an admin settles an overdue installment, reverses it and extends the package', async ({
  openPhone,
}) => {
  const member = await addUser('member', { name: 'Nehir Dağ' });
  const dates = { startDate: day(-40), endDate: day(20), firstDueDate: day(-40) };
  await sellPackage(
    {
      ...{ packageId: uniqueId(), memberId: member.id, name: 'Mat 8', ...dates },
      ...{ totalSessions: 8, usedSessions: 0, priceLira: 4000, installmentCount: 1 },
    },
    { caller: { ...LOGINS.admin, role: 'admin' }, now: new Date() },
  );

  const phone = await openPhone({ locale: 'tr-TR' });
  const press = (key) => phone.button(new RegExp(`^${phone.t(key)}($|:)`)).click();
  await phone.signIn(await addUser('admin'));
  await phone.button(new RegExp(phone.t('studio:today.overdue', { count: 2 }))).click();
  await phone.button(`${phone.t('studio:payment.record')}: Nehir Dağ, ₺4.000`).click();
  await phone.field(phone.t('studio:payment.amount')).fill('1.250,50 TL');
  await press('save');

  await phone.button(/^Nehir Dağ, ₺2\.749,50/).click();
  await press('studio:payment.reverse');
  await phone.field(phone.t('studio:reason')).fill('Yanlış üye');
  await press('studio:payment.reverse');
  await expect(phone.text(phone.t('studio:payment.reversed'))).toBeVisible();

  await phone.tab(phone.t('studio:person.views.overview')).click();
  await expect(phone.text(phone.t('studio:overdue.amount', { amount: '₺4.000' }))).toBeVisible();
  await press('studio:package.manage');
  await press('studio:package.extend');
  await phone.field(phone.t('studio:reason')).fill('Sakatlık');
  await press('save');
  await press('back');
  await phone.button(new RegExp(`^${phone.t('studio:person.history')},`)).click();
  await expect(phone.text(/Sakatlık/)).toBeVisible();
});
