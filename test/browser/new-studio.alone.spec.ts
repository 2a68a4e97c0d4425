import { setUpFirstAdmin } from '@/scripts/setup/first-admin';

import { day } from '../support/people';
import { turnToWeekOf } from './support/calendar';
import { register } from './support/registration';
import { expect, test } from './support/test';

test.use({ studio: 'empty' });

const owner = { email: 'owner@example.com', name: 'Nazlı Ergin', language: 'en' } as const;
const instructor = { email: 'tuna@example.com', name: 'Tuna Bora' };
const member = { email: 'ada@example.com', name: 'Ada Yalçın' };

async function fillIn(phone, fields) {
  for (const [label, text] of Object.entries(fields)) await phone.field(label).fill(text);
}

async function addPerson(phone, step, { name, email }) {
  await phone.button(step).click();
  await fillIn(phone, { 'Full name': name, 'E-mail address': email.toUpperCase() });
  await phone.button('Save').click();
  await expect(phone.button('Edit details')).toBeVisible();
}

test(
  'an owner sets up an empty studio through the screens, up to a first approved request',
  { tag: '@studio' },
  async ({ phone, openPhone }) => {
    await setUpFirstAdmin(owner, new Date());
    await phone.signIn(owner);
    await expect(phone.text('0 of 5 steps done')).toBeVisible();

    await phone.button(/^Name your studio/).click();
    await fillIn(phone, {
      'Studio name': 'Moda Pilates',
      Phone: '0216 555 44 33',
      WhatsApp: '0532 000 00 00',
      Instagram: 'https://instagram.com/ModaPilates/',
    });
    await phone.button('Save').click();

    await addPerson(phone, /^Add an instructor/, instructor);
    await phone.button('Back').click();

    await phone.button(/^Add a class/).click();
    await fillIn(phone, { 'Class name': 'Evening Mat', Date: day(2), 'Start time': '19:00' });
    await phone.role('radio', instructor.name).click();
    await phone.role('radio', 'Every week').click();
    await phone.button('Save').click();

    await addPerson(phone, /^Add a member/, member);
    await phone.button('Sell a package').click();
    await fillIn(phone, { 'Package name': 'Mat 12', Sessions: '12', Price: '₺10,000' });
    await phone.button('Increase Monthly installments').click({ clickCount: 2, delay: 50 });
    await phone.button('Sell package').click();

    await phone.tab('Payments').click();
    await phone.button('Record a payment').click();
    await phone.field('Amount').fill('1,500');
    await phone.button('Save').dblclick();
    await expect(phone.text('₺8,500')).toBeVisible();
    await phone.button('Back').click();
    await expect(phone.button('₺1,500 taken today, 1 payment')).toBeVisible();

    const hers = await openPhone();
    await hers.signIn(member);
    await expect(hers.field(hers.t('account:details.name'))).toHaveValue(member.name);
    await register(hers);
    await expect(hers.button('12 sessions left')).toBeVisible();
    await expect(hers.button('Instagram')).toBeVisible();
    await hers.tab('Membership').click();
    await expect(hers.text('₺3,333.33')).toHaveCount(2);
    await expect(hers.text(/₺1,500 paid, ₺1,833.34 left/)).toBeVisible();

    await hers.tab('Calendar').click();
    await hers.tab('Timetable').click();
    await turnToWeekOf(hers, day(2));
    await hers.button(/Evening Mat/).click();
    await hers.button(hers.t('booking:detail.askForSeat')).click();
    await hers.button(/^Request \w+ 19:00$/).click();

    const his = await openPhone();
    await his.signIn(instructor, '/requests');
    await his.button('Approve').click();
    await expect(hers.button('Cancel booking')).toBeVisible();
    await hers.button('Back').click();
    await expect(hers.button('11 sessions left')).toBeVisible();
  },
);
