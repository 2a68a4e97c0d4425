import { readFile } from 'node:fs/promises';

import { collection, read, writeAll } from '@/functions/src/core/store';

import { expect, test } from './support/test';
import { addNewcomer, signForms } from '../support/forms';
import { addPackage, addUser, day } from '../support/people';

const profileOf = (user) => read(collection('users').doc(user.id));

test('acceptance 10: an installment that was due yesterday shows Overdue', async ({ phone }) => {
  const member = await addUser();
  const sold = await addPackage(member, { usedSessions: 3 });
  const installment = (days, amount, paidAmount) => ({
    id: `${sold.id}-${amount}`,
    packageId: sold.id,
    memberId: member.id,
    dueDate: day(days),
    amount,
    paidAmount,
    paidAt: paidAmount === amount ? new Date() : null,
  });
  await writeAll('installments', [
    installment(-30, 200_000, 200_000),
    installment(-1, 300_000, 0),
    installment(29, 400_000, 125_050),
  ]);

  await phone.signIn(member, '/membership');
  const installments = phone.role('heading', 'Installments').locator('../..');
  await expect(installments).toContainText(
    /₺5,749\.50 left to pay.*₺3,000.*Overdue.*₺4,000.*₺2,749\.50.*Due.*₺2,000.*Paid/s,
  );

  await phone.restartOffline();
  await expect(phone.text(/Last updated/)).toBeVisible();
  await expect(phone.text('Overdue')).toBeVisible();
  await expect(phone.text('3 of 10 sessions used')).toBeVisible();
});

test('a member changes their settings, takes their data and deletes the account', async ({
  phone,
}) => {
  const { page } = phone;
  const member = await addUser();
  await phone.signIn(member, '/membership');
  await phone.button('Settings').click();

  await phone.button('Edit name and phone').click();
  await phone.field('Full name').fill(' Ada  Işık ');
  await phone.field('Phone').fill('0533 444 55 66');
  await phone.button('Save').click();
  await phone.role('switch', 'Studio news').click();
  await phone.button('Theme, Automatic').click();
  await phone.role('radio', 'Dark').click();
  await expect(phone.text('Ada Işık')).toHaveCSS('color', 'rgb(240, 246, 242)');
  await phone.button('Language, English').click();
  await phone.role('radio', 'Türkçe').click();
  const changed = { phone: '+905334445566', pushOptIn: true, newsOptIn: false, language: 'tr' };
  await expect.poll(() => profileOf(member)).toMatchObject(changed);

  const download = page.waitForEvent('download');
  await phone.text('Verilerimi indir').click();
  const { records } = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(records.users).toMatchObject([{ id: member.id, name: 'Ada Işık' }]);

  await phone.button('Hesabımı sil').click();
  await expect(phone.text('Yasa gereği saklananlar')).toBeVisible();
  await phone.button('Hesabımı sil').click();
  await phone.button('Kalıcı olarak sil').click();
  await expect(phone.text('Hesap silindi.')).toBeVisible();
  expect(await profileOf(member)).toBeUndefined();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(member.id);

  await phone.button(phone.t('signIn:notice', { lng: 'tr' })).click();
  await expect(phone.text('Veri sorumlusu: Denge Pilates & Yoga')).toBeVisible();
});

test('an admin reads health answers, and uploads, opens and deletes an invoice', async ({
  phone,
}) => {
  const { page } = phone;
  const member = await addNewcomer();
  await signForms(member, { answers: { spine: { yes: true, note: 'Bel fıtığı' } } });
  await phone.signIn(await addUser('admin'), `/members/${member.id}?view=documents`);

  await phone.button('Health answers, 1 question answered yes').click();
  await expect(phone.text('Bel fıtığı')).toBeVisible();
  await phone.button('Close').click();

  await phone.button('Upload a document').click();
  await phone.field('Title').fill('Fatura 01/2027');
  const chooser = page.waitForEvent('filechooser');
  await phone.button(phone.t('media:choosePdf')).click();
  const buffer = Buffer.from('%PDF-1.4\n%%EOF');
  await (await chooser).setFiles({ name: 'fatura.pdf', mimeType: 'application/pdf', buffer });
  await page.waitForResponse((response) => response.request().method() === 'PUT');
  await phone.button('Save').click();

  // This browser has no PDF viewer, so the new tab saves what it was given.
  const shown = page.waitForEvent('popup').then((tab) => tab.waitForEvent('download'));
  await phone.text('Fatura 01/2027').click();
  expect(await readFile(await (await shown).path())).toEqual(buffer);

  await phone.button('Delete Fatura 01/2027').click();
  await phone.button('Delete').click();
  await expect(phone.text('Fatura 01/2027')).toBeHidden();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain('Bel fıtığı');
});
