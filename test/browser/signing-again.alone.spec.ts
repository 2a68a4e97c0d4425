import { loadFormTemplates } from '@/scripts/setup/load-form-templates';

import {
  consent,
  drawSignature,
  nextStep,
  signAndConfirm,
  stepTitle,
} from './support/registration';
import { expect, test } from './support/test';
import { addNewcomer, signForms } from '../support/forms';
import { addUser } from '../support/people';

test.use({ studio: 'empty' });

async function publishAgreement(admin, version, text) {
  await admin.text('Membership agreement').click();
  await admin.field('Text').fill(text);
  await admin.button(`Publish version ${version}`).click();
  await expect(admin.page.getByRole('alertdialog')).toContainText('1 member must sign again.');
  await admin.button('Publish').click();
  await expect(admin.text(`Version ${version} is published`)).toBeVisible();
}

test('a new agreement is signed again, and the earlier PDFs stay', async ({ phone, openPhone }) => {
  await loadFormTemplates(new Date());
  const member = await addNewcomer();
  await signForms(member);
  const admin = await openPhone();
  await admin.signIn(await addUser('admin'), '/forms');
  await phone.signIn(member);
  await expect(phone.tab('Home')).toBeVisible();

  await publishAgreement(admin, 2, 'Grip socks are required.');
  await expect(phone.text('Please sign again')).toBeVisible();
  await expect(phone.text('Step 1 of 4')).toBeVisible();
  await nextStep(phone, 'agreement');
  await nextStep(phone, 'privacy');
  await consent(phone).click();

  await test.step('a version published meanwhile is never signed unread', async () => {
    await publishAgreement(admin, 3, 'Bring a towel.');
    await expect(stepTitle(phone, 'agreement')).toBeVisible();
    await expect(phone.text('Bring a towel.')).toBeVisible();
    await nextStep(phone, 'privacy');
    await expect(consent(phone)).not.toBeChecked();
  });

  await consent(phone).click();
  await nextStep(phone, 'signature');
  await drawSignature(phone);
  await phone.button('Clear').click();
  await phone.button('Confirm').click();
  await expect(phone.page.getByRole('alert')).toContainText('Draw your signature');
  await signAndConfirm(phone);

  await phone.tab('Membership').click();
  await expect(phone.text('Membership agreement')).toHaveCount(2);
  await expect(phone.text('Health declaration')).toHaveCount(1);
  await expect(phone.text(/Signed .* · Version 3/)).toBeVisible();
});
