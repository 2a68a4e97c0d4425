import { addUser } from '../../support/people';
import { addOwnProgram } from '../../support/programs';
import type { Shot } from '../shot';

const tap = (phone, key, values?) =>
  phone
    .button(phone.t(`programs:${key}`, values))
    .last()
    .click();

async function memberWithLongName() {
  const member = await addUser();
  const name = 'Hafta içi sabahları için uzun omurga ve kalça açma programım';
  await addOwnProgram(member, { name: { tr: name, en: name } });
  return member;
}

async function startWorkout(phone) {
  await phone
    .button(`${phone.t('programs:day', { number: 1 })}: ${phone.t('programs:start')}`)
    .click();
  await tap(phone, 'player.markDone', { number: 1 });
  await phone.button(phone.t('next')).click();
  await tap(phone, 'player.markDone', { number: 1 });
}

const own = { as: 'member', path: '/programs/elif-desk-break' } as const;
const editor = { as: 'member', path: '/program-editor/elif-desk-break' } as const;

export default [
  { name: 'programs', as: 'member', path: '/programs' },
  { name: 'programs-mine', as: memberWithLongName, path: '/programs?view=mine' },
  { name: 'programs-mine-empty', as: 'empty', path: '/programs?view=mine' },
  {
    name: 'programs-offline',
    as: 'member',
    path: '/programs',
    prepare: async (phone) => {
      await phone.tab(phone.t('programs:list.mine')).waitFor();
      await phone.goOffline();
    },
  },
  { name: 'program', as: 'member', path: '/programs/pilates-beginner' },
  { name: 'program-editor', ...editor },
  {
    name: 'program-editor-picker',
    ...editor,
    prepare: async (phone) => {
      await tap(phone, 'editor.addMovements');
      await phone.page.getByRole('dialog').getByRole('checkbox').nth(1).click();
    },
  },
  {
    name: 'program-editor-copy-day',
    ...editor,
    prepare: async (phone) => {
      await tap(phone, 'editor.reorder');
      await tap(phone, 'editor.copyDay');
    },
  },
  {
    name: 'program-editor-errors',
    as: 'admin',
    path: '/program-editor',
    prepare: (phone) => phone.button(phone.t('save')).click(),
  },
  { name: 'workout', ...own, prepare: startWorkout },
  {
    name: 'workout-no-video',
    ...own,
    prepare: async (phone) => {
      phone.expectError(/ERR_FAILED/);
      await phone.page.route(/starter-video/, (route) => route.abort());
      await startWorkout(phone);
    },
  },
  {
    name: 'workout-summary',
    as: memberWithLongName,
    path: '/programs/pilates-beginner',
    prepare: async (phone) => {
      await startWorkout(phone);
      await tap(phone, 'player.finish');
      await phone.page.getByRole('alertdialog').getByRole('button').first().click();
    },
  },
  { name: 'workout-progress', as: 'member', path: '/progress' },
  { name: 'workout-progress-empty', as: 'empty', path: '/progress' },
  { name: 'movement', as: 'member', path: '/movements/downward-dog' },
  { name: 'manage-programs', as: 'admin', path: '/content/programs' },
  { name: 'manage-movements', as: 'admin', path: '/content/movements' },
  { name: 'movement-editor', as: 'admin', path: '/movement-editor/cat-cow' },
] satisfies Shot[];
