import type { Shot } from '../shot';
import { goOffline, inTurn, openTab, press, type } from '../steps';

const shot = (name, path, ...steps) =>
  ({ name: `admin-${name}`, as: 'admin', path, prepare: inTurn(...steps) }) as const;

const member = '/members/gizem';
const openPackage = press('studio:package.manage');

export default [
  shot('today', '/today'),
  shot('today-offline', '/today', goOffline),
  shot('overdue', '/today/overdue'),
  shot('renewals', '/today/renewals'),
  shot('takings', '/today/payments'),
  shot('content', '/content'),
  shot('studio-details', '/content/studio'),
  shot('members', '/members'),
  shot('members-none-found', '/members', type('studio:people.search', 'xyz'), (phone) =>
    phone.text(phone.t('studio:people.nobody')).waitFor(),
  ),
  shot('member-add', '/members', press('studio:person.add', 'save')),
  shot('member', member),
  shot('member-edit', member, press('studio:person.edit')),
  shot('member-message', member, press('inbox:message.open')),
  shot('member-payments', member, openTab('studio:person.views.payments')),
  shot('member-documents', '/members/elif?view=documents'),
  shot('instructor', '/members/selin'),
  shot('role', '/members/selin', press('studio:role.title'), (phone) =>
    phone.role('radio', phone.t('roles.member')).click(),
  ),
  shot('sale', `${member}/sell`, type('studio:sale.price', '10000')),
  shot('package', member, openPackage),
  shot('package-extend', member, openPackage, press('studio:package.extend')),
  shot('package-edit', member, openPackage, press('studio:package.edit')),
  shot('package-plan', member, openPackage, press('studio:plan.edit')),
  shot('payment', member, openPackage, press('studio:payment.record')),
  shot('payment-reverse', member, openPackage, press('studio:payment.reverse')),
] satisfies Shot[];
