import { readFile } from 'node:fs/promises';

import { studioFolder } from '@/domain/media/paths';
import { personalId } from '@/domain/news/records';
import { choicesIn } from '@/domain/news/surveys';
import { addDays, HOUR_MS } from '@/domain/time/calendar-date';
import { type ClockTime, studioDate, studioInstant } from '@/domain/time/studio-time';
import { db } from '@/functions/src/core/firebase';
import { collection, writeAll } from '@/functions/src/core/store';
import { storeFile } from '@/functions/src/media/files';
import { describePicture } from '@/functions/src/news/announcements';
import { announcementMessage, surveyMessage } from '@/functions/src/news/messages';
import { type Message, notify } from '@/functions/src/notifications/notify';

import { ANNOUNCEMENTS, type DemoAnnouncement } from './announcements';
import { MEMBERS, type Person } from './people';
import { type DemoSurvey, SURVEYS } from './surveys';
import { LOGINS } from '../logins';

/** Anything older has been read. */
const UNREAD_DAYS = 3;

const onDay = (now: Date, offset: number, time: ClockTime): Date =>
  studioInstant(addDays(studioDate(now), offset), time);

async function tell(people: Person[], message: Message, at: Date, read: boolean): Promise<void> {
  const batch = db.batch();
  for (const person of people) {
    const id = person.id + message.link.replaceAll('/', '-');
    notify(batch, { id: person.id, language: 'en' }, { ...message, id }, at);
    batch.update(collection('notifications').doc(id), { read });
  }
  await batch.commit();
}

async function seedAnnouncement(
  { daysAgo, picture, ...text }: DemoAnnouncement,
  now: Date,
): Promise<void> {
  const publishedAt = onDay(now, -daysAgo, '11:20');
  const folder = studioFolder('announcements', text.id);
  const file = picture
    ? await storeFile(`${folder}/picture`, 'picture', await readFile(picture))
    : undefined;
  const imageUrl = file?.path ?? null;
  await writeAll('announcements', [
    {
      ...text,
      ...(await describePicture(folder, imageUrl)),
      imageUrl,
      publishedAt,
      notified: true,
    },
  ]);

  const readers = Object.values(LOGINS);
  const read = daysAgo > UNREAD_DAYS;
  await tell(readers, announcementMessage(text), publishedAt, read);
  if (!read) return;
  await writeAll(
    'newsReads',
    readers.map(({ id: userId }) => ({
      id: personalId(text.id, userId),
      userId,
      announcementId: text.id,
      publishedAt,
    })),
  );
}

async function seedSurvey(
  { daysAgo, daysOpen, firstMember, responses, ...survey }: DemoSurvey,
  now: Date,
): Promise<void> {
  const publishedAt = onDay(now, -daysAgo, '09:45');
  const closesAt = onDay(now, daysOpen - daysAgo, '21:00');
  await writeAll('surveys', [
    { ...survey, publishedAt, closesAt, notified: true, locked: true, revision: 1 },
  ]);
  await tell(
    [LOGINS.member, LOGINS.empty],
    surveyMessage(survey),
    publishedAt,
    daysAgo > UNREAD_DAYS,
  );
  await writeAll(
    'surveyResponses',
    MEMBERS.slice(firstMember, firstMember + responses.length).map((member, index) => {
      const answers = responses[index] ?? {};
      return {
        id: personalId(survey.id, member.id),
        surveyId: survey.id,
        memberId: member.id,
        memberName: member.name,
        answers,
        choices: choicesIn(answers),
        submittedAt: new Date(publishedAt.getTime() + (index + 1) * HOUR_MS),
      };
    }),
  );
}

export async function seedNews(now: Date): Promise<void> {
  await Promise.all([
    ...ANNOUNCEMENTS.map((announcement) => seedAnnouncement(announcement, now)),
    ...SURVEYS.map((survey) => seedSurvey(survey, now)),
  ]);
}
