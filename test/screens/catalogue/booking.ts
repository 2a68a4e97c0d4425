import { addDays, mondayOf } from '@/domain/time/calendar-date';
import { studioDate } from '@/domain/time/studio-time';

import type { Shot } from '../shot';
import { press } from '../steps';

const nextMonday = addDays(mondayOf(studioDate(new Date())), 7);
const fullClass = `/classes/reformer-selin-1-${nextMonday}`;
const pastClass = `/classes/pilates-deniz-1-${addDays(nextMonday, -14)}`;
const openSheet = press('booking:request.open');

export default [
  { name: 'home', as: 'member', path: '/' },
  { name: 'home-no-sessions', as: 'empty', path: '/' },
  { name: 'home-offline', as: 'member', path: '/', prepare: (phone) => phone.restartOffline() },
  { name: 'calendar-week', as: 'member', path: '/calendar' },
  { name: 'calendar-week-empty', as: 'empty', path: '/calendar', prepare: press('nextWeek') },
  {
    name: 'calendar-offline-uncached',
    as: 'member',
    path: '/',
    prepare: (phone) => phone.goOffline().then(() => phone.tab(phone.t('tabs.Calendar')).click()),
  },
  {
    name: 'calendar-timetable',
    as: 'member',
    path: '/calendar?view=timetable',
    prepare: press('nextWeek'),
  },
  { name: 'calendar-requests', as: 'member', path: '/calendar?view=requests' },
  { name: 'calendar-requests-empty', as: 'empty', path: '/calendar?view=requests' },
  {
    name: 'request-sheet',
    as: 'member',
    path: '/calendar',
    async prepare(phone) {
      await press('nextWeek', 'booking:request.open')(phone);
      await phone.role('radio', '14:00').click();
    },
  },
  { name: 'request-sheet-no-sessions', as: 'empty', path: '/', prepare: openSheet },
  { name: 'class-booked', as: 'member', path: '/', prepare: press(/Reformer Flow/) },
  {
    name: 'class-cancel',
    as: 'member',
    path: '/',
    prepare: press(/Reformer Flow/, 'booking:detail.cancel'),
  },
  { name: 'class-full', as: 'member', path: fullClass },
  { name: 'sessions', as: 'member', path: '/sessions' },

  { name: 'schedule-instructor', as: 'instructor', path: '/schedule' },
  { name: 'requests-waiting', as: 'instructor', path: '/requests' },
  {
    name: 'requests-decline',
    as: 'instructor',
    path: '/requests',
    prepare: press('schedule:requests.decline'),
  },
  {
    name: 'requests-answered',
    as: 'admin',
    path: '/requests',
    prepare: (phone) => phone.tab(phone.t('schedule:requests.answered')).click(),
  },
  { name: 'roster-attendance', as: 'admin', path: pastClass },
  { name: 'roster-line', as: 'instructor', path: fullClass },
  {
    name: 'roster-walk-in',
    as: 'admin',
    path: pastClass,
    async prepare(phone) {
      await press('schedule:roster.addWalkIn')(phone);
      await phone.field(phone.t('schedule:roster.search')).fill('oz');
    },
  },
  {
    name: 'roster-options',
    as: 'admin',
    path: pastClass,
    prepare: press(/Options for|için seçenekler/),
  },
  {
    name: 'roster-cancel-class',
    as: 'admin',
    path: fullClass,
    prepare: press('schedule:cancel.open'),
  },
  {
    name: 'roster-substitute',
    as: 'admin',
    path: fullClass,
    prepare: press('schedule:roster.substitute'),
  },
  { name: 'schedule-hours', as: 'instructor', path: '/hours/selin' },
  { name: 'schedule-admin', as: 'admin', path: '/schedule' },
  {
    name: 'schedule-close-day',
    as: 'admin',
    path: '/schedule',
    prepare: press('schedule:closure.open'),
  },
  { name: 'schedule-new-class', as: 'admin', path: '/schedule/class', prepare: press('save') },
  { name: 'schedule-member-bookings', as: 'admin', path: '/members/melis/bookings' },
  { name: 'schedule-member-book', as: 'admin', path: '/members/elif/book' },
  {
    name: 'schedule-member-book-weekly',
    as: 'admin',
    path: '/members/elif/book',
    async prepare(phone) {
      await press('nextWeek')(phone);
      await phone
        .button(/Core & Posture/)
        .nth(1)
        .click();
      await phone.tab(phone.t('schedule:editor.weekly')).click();
    },
  },
  {
    name: 'schedule-member-correct',
    as: 'admin',
    path: '/members/elif/sessions',
    prepare: press('schedule:member.correct'),
  },
] satisfies Shot[];
