import isEqual from 'lodash/isEqual';

import { closingOf, newSurveySchema } from '@/domain/news/drafts';
import { surveyLink } from '@/domain/news/links';
import type { Survey } from '@/domain/news/records';
import { isOpen } from '@/domain/news/surveys';
import { Refusal } from '@/domain/refusal';

import { broadcast, retract } from './broadcast';
import { deleteEach } from './each-page';
import { surveyMessage } from './messages';
import { parseInput } from '../core/callable';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read } from '../core/store';

export const saveSurvey: Handler<'saveSurvey'> = async (draft, { now }) => {
  const { id, title, questions } = draft;
  const reference = collection('surveys').doc(id);

  const saved = await db.runTransaction(async (transaction) => {
    const before = await read(reference, transaction);
    if (!before) parseInput(newSurveySchema, draft);
    const reworded = !isEqual(before?.questions, questions);
    if (reworded && before?.locked) throw new Refusal('surveyLocked');

    const survey: Survey = {
      publishedAt: now,
      notified: false,
      locked: false,
      ...before,
      id,
      title,
      questions,
      closesAt: closingOf(draft),
      revision: (before?.revision ?? 0) + (reworded ? 1 : 0),
    };
    transaction.set(reference, survey);
    return survey;
  });
  if (saved.notified || !isOpen(saved, now)) return;

  await broadcast(reference, surveyMessage(saved), (user) => user.role === 'member');
};

export const deleteSurvey: Handler<'deleteSurvey'> = async ({ id }) => {
  await collection('surveys').doc(id).delete();
  await Promise.all([
    retract(surveyLink(id)),
    deleteEach(collection('surveyResponses').where('surveyId', '==', id)),
  ]);
};
