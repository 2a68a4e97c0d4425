import { DAY_MS } from '@/domain/time/calendar-date';
import { db } from '@/functions/src/core/firebase';
import { collection, readAll, writeAll } from '@/functions/src/core/store';
import { notify } from '@/functions/src/notifications/notify';

import { uniqueId } from './people';

export const inEnglish = (en) => ({ en, tr: '' });

export const inboxOf = (user) =>
  readAll(collection('notifications').where('userId', '==', user.id));

/** Writes one message for each title, a second apart, the last one now. */
export function addNotifications(user, titles, details = {}) {
  const batch = db.batch();
  titles.forEach((title, index) => {
    const message = {
      topic: 'classes',
      link: '/inbox',
      text: () => ({ title, body: 'Details' }),
      ...details,
    };
    notify(batch, user, message, new Date(Date.now() - (titles.length - 1 - index) * 1000));
  });
  return batch.commit();
}

/** An open survey that nobody has been told of. */
export async function addSurvey(details = {}) {
  const question = (id, kind, text, options = []) => ({
    id,
    kind,
    text: inEnglish(text),
    options: options.map(inEnglish),
  });
  const survey = {
    id: uniqueId('survey'),
    title: inEnglish('Summer plans'),
    questions: [
      question('when', 'single', 'When?', ['Mornings', 'Evenings']),
      question('where', 'multi', 'Where?', ['Park', 'Beach', 'Roof']),
      question('why', 'text', 'Why?'),
    ],
    publishedAt: new Date(),
    closesAt: new Date(Date.now() + 2 * DAY_MS),
    notified: true,
    locked: false,
    revision: 1,
    ...details,
  };
  await writeAll('surveys', [survey]);
  return survey;
}
