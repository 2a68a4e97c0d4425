import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { pushService as inMemory } from '@/dev/services/memory-push-service';
import { DAY_MS, HOUR_MS } from '@/domain/time/calendar-date';
import { auth } from '@/services/firebase/app';
import { setPreferences } from '@/services/preferences';

import { backEnd, commit } from './support/fake-back-end';
import { openApp, profile, settle } from './support/open-app';

const { system } = jest.requireMock('expo-notifications');

const inEnglish = (en) => ({ en, tr: '' });
const announcement = {
  id: 'holiday',
  title: inEnglish('Holiday hours'),
  body: inEnglish('We close early on Friday.'),
  imageUrl: null,
  imageRatio: null,
  publishedAt: new Date(),
  notified: true,
};
const survey = {
  id: 'summer',
  title: inEnglish('Summer plans'),
  questions: [
    {
      id: 'when',
      kind: 'single',
      text: inEnglish('When?'),
      options: ['Early', 'Late'].map(inEnglish),
    },
    { id: 'why', kind: 'text', text: inEnglish('Why?'), options: [] },
  ],
  closesAt: new Date(Date.now() + DAY_MS),
  revision: 1,
};
const startsAt = new Date(Date.now() + 3 * DAY_MS);
const booking = {
  id: 'seat',
  classId: 'flow',
  memberId: 'me',
  title: 'Reformer Flow',
  type: 'reformer',
  instructorName: 'Selin Aksoy',
  durationMin: 50,
  status: 'booked',
  startsAt,
  freeCancelUntil: new Date(startsAt - 12 * HOUR_MS),
  createdAt: new Date(),
};
const message = (id, details = {}) => ({
  id,
  userId: 'me',
  topic: 'news',
  title: id,
  body: 'Details',
  link: '/news/holiday',
  read: false,
  createdAt: new Date(),
  ...details,
});

async function serverWrites(collection, fields, kind = 'set') {
  await act(() => commit({ kind, collection, id: fields.id, fields }));
  await settle();
}
const titlesOf = (requests) => requests.map(({ content }) => content.title);
const expectScheduled = (count) => waitFor(() => expect(system.scheduled).toHaveLength(count));

beforeEach(() => {
  system.reset();
  auth.currentUser = null;
  setPreferences({ language: 'en' });
});

test('a wanted message is raised once, on its channel, and a tap opens its subject', async () => {
  await openApp({
    user: profile('member', { pushOptIn: false }),
    records: { announcements: [announcement] },
  });
  await serverWrites('notifications', message('News'));
  await serverWrites('notifications', message('Booked', { topic: 'classes' }));
  expect(system.shown).toMatchObject([
    { content: { title: 'News' }, trigger: { channelId: 'news' } },
  ]);
  expect(system.channels).toMatchObject({ classes: 'Classes and requests', news: 'Studio news' });

  await act(async () => system.tap(system.shown[0]));
  await screen.findByText('We close early on Friday.');
  await waitFor(() =>
    expect(backEnd.records.notifications).toMatchObject([{ read: true }, { read: true }]),
  );
});

test('the tap that started the app opens its subject', async () => {
  system.tap({ content: { data: { link: '/news/holiday' } } });
  await openApp({ records: { announcements: [announcement] } });
  await screen.findByText('We close early on Friday.');
  expect(system.lastTap).toBeNull();
});

test('permission is asked once, at the first booking; denied, a message is a toast', async () => {
  system.permission = system.answer = { granted: false, canAskAgain: true };
  await openApp();
  expect(system.timesAsked).toBe(0);
  await serverWrites('bookings', booking);
  await serverWrites('bookings', booking, 'delete');
  await serverWrites('bookings', booking);
  expect(system.timesAsked).toBe(1);

  await serverWrites('notifications', message('News'));
  await screen.findByText('News\nDetails');
  expect([...system.shown, ...system.scheduled]).toEqual([]);
});

test('reminders follow the booking, the language and the switch, and go at sign-out', async () => {
  const watchAuth = jest.spyOn(jest.requireMock('firebase/auth'), 'onAuthStateChanged');
  await openApp({ records: { bookings: [booking] } });
  await expectScheduled(2);
  expect(titlesOf(system.scheduled)).toEqual([
    'Still coming to Reformer Flow?',
    'Reformer Flow is coming up',
  ]);
  expect(system.scheduled[1].content.data.link).toBe('/classes/flow');

  const later = new Date(+startsAt + 2 * DAY_MS);
  await serverWrites('bookings', { ...booking, startsAt: later, freeCancelUntil: later });
  await expectScheduled(1);
  expect(+system.scheduled[0].trigger.date).toBeGreaterThan(+startsAt + DAY_MS);

  await act(async () => setPreferences({ language: 'tr' }));
  await waitFor(() => expect(titlesOf(system.scheduled)).toEqual(['Reformer Flow yaklaşıyor']));
  await serverWrites('users', { id: 'me', pushOptIn: false }, 'update');
  await expectScheduled(0);
  await serverWrites('users', { id: 'me', pushOptIn: true }, 'update');
  await expectScheduled(1);

  await act(() => watchAuth.mock.lastCall[1](null));
  await expectScheduled(0);
});

test('with the app closed, the background task tells of a cancelled class and drops its reminders', async () => {
  await openApp({ records: { bookings: [booking] } });
  await expectScheduled(2);
  screen.unmount();

  const kitchenTimer = { identifier: 'timer', content: { title: 'The soup is ready' } };
  system.scheduled.push(kitchenTimer);
  auth.currentUser = { uid: 'me' };
  backEnd.records.bookings = [{ ...booking, status: 'cancelled' }];
  backEnd.records.notifications = [message('Cancelled', { topic: 'classes' })];
  const [name, run] = defineTask.mock.lastCall;
  expect(registerTaskAsync).toHaveBeenCalledWith(name, expect.anything());
  expect(await run()).toBe(BackgroundTaskResult.Success);
  await run();
  expect(titlesOf(system.shown)).toEqual(['Cancelled']);
  expect(system.scheduled).toEqual([kitchenTimer]);
});

test("the in-memory PushService reports a denial, and hands over the user's own messages once", async () => {
  await openApp();
  system.answer = { granted: false, canAskAgain: false };
  expect(await inMemory.register()).toBe('denied');

  const received = [];
  await inMemory.send('me', 'Before', '');
  const stop = inMemory.onReceive(({ title }) => received.push(title));
  await inMemory.send('someone-else', 'Not mine', '');
  await inMemory.send('me', 'During', '');
  stop();
  await inMemory.send('me', 'After', '');
  expect(received).toEqual(['Before', 'During']);
});

test('a member goes from the inbox to a survey, and answers it', async () => {
  const answerSurvey = jest.fn();
  const records = {
    notifications: [message('News')],
    announcements: [announcement],
    surveys: [survey],
  };
  await openApp({ path: '/inbox', records, actions: { answerSurvey } });
  await screen.findByLabelText(/^Unread, News/);
  fireEvent.press(await screen.findByLabelText('News · 1'));
  fireEvent.press(await screen.findByLabelText(/^Summer plans, Closes/));
  fireEvent.press(await screen.findByLabelText('Late'));
  fireEvent.changeText(screen.getByLabelText('Why?'), 'It is cooler ');
  fireEvent.press(screen.getByLabelText('Submit answers'));
  await waitFor(() =>
    expect(answerSurvey).toHaveBeenCalledWith({
      surveyId: 'summer',
      revision: 1,
      answers: { when: [1], why: 'It is cooler' },
    }),
  );
  await settle();
});

test('an admin sees the results, and reorders the questions', async () => {
  const actions = {
    saveSurvey: jest.fn(),
    tallySurvey: () => ({ responses: 4, votes: { 'when:0': 3, 'when:1': 1 } }),
  };
  await openApp({
    user: profile('admin'),
    path: '/content/surveys/results/summer',
    records: { surveys: [survey] },
    actions,
  });
  await screen.findByText('75% · 3');
  fireEvent.press(screen.getByLabelText('Edit survey'));
  fireEvent.press(await screen.findByLabelText('Move question 2 up'));
  fireEvent.press(screen.getByLabelText('Save'));
  await screen.findByText('Saved');
  expect(actions.saveSurvey.mock.lastCall[0].questions).toEqual(survey.questions.toReversed());
});
