import { draftOf, surveySchema } from './drafts';
import { answersSchema } from './surveys';
import { problemOf } from '../refusal';

const inTurkish = (tr) => ({ tr, en: '' });
const question = (id, kind, ...options) => ({
  id,
  kind,
  text: inTurkish('Soru'),
  options: options.map(inTurkish),
});
const questions = [
  question('one', 'single', 'Sabah', 'Akşam'),
  question('many', 'multi', 'Mat', 'Yoga', 'Reformer'),
  question('words', 'text'),
];
const faultsOf = ({ error }) =>
  error?.issues.map((issue) => `${issue.path.join('.')} ${problemOf(issue) ?? issue.code}`) ?? [];

describe('answers', () => {
  const check = (changes) =>
    answersSchema(questions).safeParse({ one: [1], many: [0], words: '', ...changes });

  test('are stored in one form, so that none counts twice and a repeat is recognised', () => {
    expect(check({ many: [2, 0, 2], words: ' İyi \n' }).data).toEqual({
      one: [1],
      many: [0, 2],
      words: 'İyi',
    });
  });

  test.each([
    ['one surveyChoiceMissing', { one: [] }],
    ['one too_big', { one: [0, 1] }],
    ['many.0 too_big', { many: [3] }],
    ['many.0 too_small', { many: [-1] }],
    ['many invalid_type', { many: undefined }],
    ['words invalid_type', { words: [0] }],
    ['words too_big', { words: 'a'.repeat(1001) }],
    [' unrecognized_keys', { other: 'x' }],
  ])('are refused: %s', (fault, changes) => {
    expect(faultsOf(check(changes))).toEqual([fault]);
  });

  test('cannot all be blank', () => {
    const onlyText = answersSchema([question('words', 'text')]);
    expect(faultsOf(onlyText.safeParse({ words: '  ' }))).toEqual(['words surveyLeftBlank']);
  });
});

describe('a survey', () => {
  const survey = {
    id: 's',
    title: inTurkish('Anket'),
    questions,
    closesAt: new Date('2027-03-01T22:30Z'),
  };
  const check = (...list) => surveySchema.safeParse({ ...draftOf(survey), questions: list });

  test('comes back from the editor unchanged, closing by the studio clock', () => {
    expect(surveySchema.parse(draftOf(survey))).toMatchObject({
      questions,
      closingDate: '2027-03-02',
      closingTime: '01:30',
    });
  });

  test.each([
    [['Evet', ' '], ['questions.0.options.1 required']],
    [['İyi  değil', 'iyi değil'], ['questions.0.options.1 surveyOptionRepeated']],
    [['Evet'], ['questions.0.options invalidInput']],
    [['Sık', 'Şık'], []],
  ])('with the options %j has the faults %j', (options, faults) => {
    expect(faultsOf(check(question('q', 'single', ...options)))).toEqual(faults);
  });

  test('needs questions that can be told apart', () => {
    expect(check().success).toBe(false);
    expect(check(questions[0], questions[0]).success).toBe(false);
  });
});
