import { LOGINS } from '@/dev/logins';

import { answer, drawSignature, reachStep } from '../../browser/support/registration';
import { addNewcomer } from '../../support/forms';
import { addPackage, addUser, day } from '../../support/people';
import type { Shot } from '../shot';
import { goOffline, inTurn, press, pressWith } from '../steps';

const reach = (step) => (phone) => reachStep(phone, step);

const registration = (name, ...steps) => ({
  name: `registration-${name}`,
  as: addNewcomer,
  path: '/',
  prepare: inTurn(...steps),
});

async function addLapsedMember() {
  const member = await addUser('member', {
    name: 'Fatma Nurcihan Gülümser Karamustafaoğlu Büyükyıldırımlıoğlu',
    phone: '+905321112233',
    birthDate: '1984-03-09',
    registrationComplete: false,
    signedForms: { health: 1, agreement: 0 },
  });
  await addPackage(member, { usedSessions: 8, startDate: day(-120), endDate: day(-30) });
  return member;
}

const memberPage = `/members/${LOGINS.member.id}`;

export default [
  { name: 'sign-in-notice', path: '/', prepare: press('signIn:notice') },
  {
    name: 'sign-in-notice-offline',
    path: '/',
    prepare: inTurn(goOffline, press('signIn:notice')),
  },
  registration('details'),
  registration('details-blocked', press('next')),
  registration(
    'health',
    reach('health'),
    (phone) => answer(phone, 0, 'no'),
    (phone) => answer(phone, 2, 'yes'),
    press('next'),
  ),
  registration('agreement', reach('agreement')),
  registration('privacy', reach('privacy'), press('next')),
  registration('signature', reach('signature'), drawSignature, goOffline, press('confirm')),
  { name: 'registration-again', as: addLapsedMember, path: '/' },
  { name: 'membership', as: 'member', path: '/membership' },
  { name: 'membership-offline', as: 'empty', path: '/membership', prepare: goOffline },
  { name: 'membership-lapsed', as: addLapsedMember, path: '/membership' },
  { name: 'settings', as: 'member', path: '/settings' },
  { name: 'settings-instructor', as: 'instructor', path: '/settings' },
  {
    name: 'settings-profile',
    as: addLapsedMember,
    path: '/settings',
    prepare: press('account:settings.editProfile'),
  },
  {
    name: 'settings-theme',
    as: 'member',
    path: '/settings',
    prepare: press('account:settings.theme'),
  },
  { name: 'delete-account', as: 'member', path: '/delete-account' },
  {
    name: 'delete-account-of-member',
    as: 'admin',
    path: `${memberPage}/delete`,
    prepare: press('account:deletion.theirs'),
  },
  { name: 'form-templates', as: 'admin', path: '/forms' },
  { name: 'form-templates-health', as: 'admin', path: '/forms/health' },
  {
    name: 'form-templates-publish',
    as: 'admin',
    path: '/forms/agreement',
    prepare: inTurn(
      (phone) => phone.field(phone.t('account:templates.text')).pressSequentially('A'),
      pressWith('account:templates.publish', { version: 2 }),
      (phone) => phone.page.getByRole('alertdialog').waitFor(),
    ),
  },
  {
    name: 'documents-health-answers',
    as: 'admin',
    path: `${memberPage}?view=documents`,
    prepare: press('account:documents.answers'),
  },
  {
    name: 'documents-upload',
    as: 'admin',
    path: `${memberPage}?view=documents`,
    prepare: press('account:documents.upload', 'save'),
  },
] satisfies Shot[];
