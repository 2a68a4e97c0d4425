import type { Query } from 'firebase-admin/firestore';
import isEqual from 'lodash/isEqual';

import { personalId } from '@/domain/news/records';
import { answersSchema, choiceKey, choicesIn, isOpen } from '@/domain/news/surveys';
import { Refusal } from '@/domain/refusal';

import { parseInput } from '../core/callable';
import { db } from '../core/firebase';
import type { Handler } from '../core/handlers';
import { collection, read, readOrRefuse } from '../core/store';

export const answerSurvey: Handler<'answerSurvey'> = (input, { caller, now }) =>
  db.runTransaction(async (transaction) => {
    const surveyReference = collection('surveys').doc(input.surveyId);
    const reference = collection('surveyResponses').doc(personalId(input.surveyId, caller.id));
    const survey = await readOrRefuse(surveyReference, transaction);
    if (survey.revision !== input.revision) throw new Refusal('surveyChanged');
    const answers = parseInput(answersSchema(survey.questions), input.answers);

    const earlier = await read(reference, transaction);
    if (isEqual(earlier?.answers, answers)) return;
    if (earlier) throw new Refusal('surveyAlreadyAnswered');
    if (!isOpen(survey, now)) throw new Refusal('surveyClosed');

    transaction.set(reference, {
      id: reference.id,
      surveyId: survey.id,
      memberId: caller.id,
      memberName: caller.name,
      answers,
      choices: choicesIn(answers),
      submittedAt: now,
    });
    if (!survey.locked) transaction.update(surveyReference, { locked: true });
  });

async function count(query: Query<unknown>): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Counted by Firestore's index, so no response is read, and a deleted member's votes go with them. */
export const tallySurvey: Handler<'tallySurvey'> = async ({ id }) => {
  const { questions } = await readOrRefuse(collection('surveys').doc(id));
  const responses = collection('surveyResponses').where('surveyId', '==', id);
  const keys = questions.flatMap((question) =>
    question.options.map((_, position) => choiceKey(question.id, position)),
  );
  const votes = await Promise.all(
    keys.map(async (key) => [key, await count(responses.where('choices', 'array-contains', key))]),
  );
  // Counted last, so that a response arriving meanwhile cannot take a share above the whole.
  return { votes: Object.fromEntries(votes), responses: await count(responses) };
};
