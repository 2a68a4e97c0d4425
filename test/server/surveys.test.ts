import { draftOf } from '@/domain/news/drafts';
import { collection, read, readAll } from '@/functions/src/core/store';

import { callAs } from '../support/emulators';
import { addSurvey, inboxOf, inEnglish } from '../support/news';
import { addUser, day, uniqueId } from '../support/people';

let admin;
let member;

beforeAll(async () => {
  [admin, member] = await Promise.all([addUser('admin'), addUser()]);
});

const answer = (user, { id, revision }, changes = {}) =>
  callAs(user, 'answerSurvey', {
    surveyId: id,
    revision,
    answers: { when: [1], where: [0, 2], why: '', ...changes },
  });
const save = (survey, changes = {}) =>
  callAs(admin, 'saveSurvey', { ...draftOf(survey), ...changes });
const responsesTo = ({ id }) => readAll(collection('surveyResponses').where('surveyId', '==', id));

test('a new survey closes in the future, and invites members but no staff', async () => {
  const instructor = await addUser('instructor');
  const survey = { ...(await addSurvey()), id: uniqueId('survey') };
  await expect(save(survey, { closingDate: day(-1) })).rejects.toThrow('surveyClosesInPast');
  await save(survey);
  await save(survey);
  expect(await inboxOf(member)).toMatchObject([
    { title: 'Summer plans', link: `/surveys/${survey.id}` },
  ]);
  expect(await inboxOf(instructor)).toEqual([]);

  await answer(member, survey);
  await callAs(admin, 'deleteSurvey', { id: survey.id });
  expect(await inboxOf(member)).toEqual([]);
  expect(await responsesTo(survey)).toEqual([]);
  await expect(answer(member, survey)).rejects.toThrow('notFound');
});

test('a member answers once: the same again is harmless, and anything else is refused', async () => {
  const survey = await addSurvey();
  await answer(member, survey);
  await answer(member, survey, { where: [2, 0] });
  await expect(answer(member, survey, { when: [0] })).rejects.toThrow('surveyAlreadyAnswered');
  expect(await responsesTo(survey)).toMatchObject([
    { memberId: member.id, answers: { when: [1] } },
  ]);
});

test('answers must fit the questions, and come before the close', async () => {
  const survey = await addSurvey();
  await expect(answer(member, survey, { when: [] })).rejects.toThrow('surveyChoiceMissing');
  await expect(answer(member, survey, { when: [2] })).rejects.toThrow('invalidInput');
  await save({ ...survey, closesAt: new Date() });
  await expect(answer(member, survey)).rejects.toThrow('surveyClosed');
  expect(await responsesTo(survey)).toEqual([]);
});

test('answers to earlier questions are refused, and the first response locks the questions', async () => {
  const survey = await addSurvey();
  const [first, ...others] = survey.questions;
  await save(survey, { questions: [{ ...first, options: first.options.toReversed() }, ...others] });
  await expect(answer(member, survey)).rejects.toThrow('surveyChanged');

  const reworded = await read(collection('surveys').doc(survey.id));
  await answer(member, reworded);
  await expect(save(survey)).rejects.toThrow('surveyLocked');
  await save(reworded, { title: inEnglish('Autumn plans'), closingDate: day(9) });
  await answer(await addUser(), reworded);
  expect(await responsesTo(survey)).toHaveLength(2);
});

test('the tally counts every option', async () => {
  const survey = await addSurvey();
  await answer(member, survey);
  await answer(await addUser(), survey, { where: [0], why: 'Shade' });
  expect(await callAs(admin, 'tallySurvey', { id: survey.id })).toEqual({
    responses: 2,
    votes: { 'when:0': 0, 'when:1': 2, 'where:0': 2, 'where:1': 0, 'where:2': 1 },
  });
});
