import { STARTER_TEMPLATES } from '@/content/forms';

import { LONGEST_NOTE, registrationSchema } from './registration';
import { sectionsOf } from './sections';
import { isSignature } from './signature';
import { formsToSign, templateSchema } from './templates';
import { problemOf } from '../refusal';

describe('registration', () => {
  const schema = registrationSchema([{ id: 'heart' }, { id: 'spine' }], '2027-01-07');
  const valid = {
    name: '  Işıl   Çağlar ',
    birthDate: '1990-05-12',
    phone: '0 (532) 111 22 33',
    answers: { heart: { yes: false }, spine: { yes: true, note: ' L4 ' } },
    consentGiven: true,
    signature: 'data:image/png;base64,iVBORw0KGgoAAAA',
  };
  const spine = (answer) => ({ answers: { ...valid.answers, spine: answer } });

  test('tidies what was typed', () => {
    expect(schema.parse(valid)).toMatchObject({
      name: 'Işıl Çağlar',
      phone: '+905321112233',
      answers: { heart: { yes: false, note: '' }, spine: { yes: true, note: 'L4' } },
    });
  });

  test('keeps no note under a "no", and no answer to a question that was not asked', () => {
    const long = { yes: false, note: 'x'.repeat(LONGEST_NOTE + 1) };
    const answers = { heart: long, spine: long, other: { yes: true, note: 'x' } };
    expect(schema.parse({ ...valid, answers }).answers).toEqual({
      heart: { yes: false, note: '' },
      spine: { yes: false, note: '' },
    });
  });

  test.each([
    ['answers.spine.yes', 'healthAnswerMissing', spine(undefined)],
    ['answers.spine.yes', 'healthAnswerMissing', spine({ yes: null })],
    ['answers.spine.note', 'healthNoteMissing', spine({ yes: true, note: ' \n' })],
    ['answers.spine.note', 'too_big', spine({ yes: true, note: 'x'.repeat(LONGEST_NOTE + 1) })],
    ['birthDate', 'birthDateInvalid', { birthDate: '2027-01-07' }],
    ['birthDate', 'birthDateInvalid', { birthDate: '0090-05-12' }],
    ['consentGiven', 'consentMissing', { consentGiven: false }],
    ['signature', 'signatureMissing', { signature: '' }],
    ['signature', 'signatureUnreadable', { signature: 'data:image/png;base64,PHN2Zz4=' }],
  ])('marks %s with %s', (path, code, change) => {
    const [issue] = schema.safeParse({ ...valid, ...change }).error.issues;
    expect([issue.path.join('.'), problemOf(issue) ?? issue.code]).toEqual([path, code]);
  });
});

test('a line is a signature; nothing, a dot, a shaky dot and two dots are not', () => {
  const stroke = (...xs) => ({ points: xs.map((x) => ({ x, y: 50 })) });
  const drawings = [[], [stroke(9)], [stroke(9, 14, 8)], [stroke(9), stroke(300)], [stroke(9, 60)]];
  expect(drawings.filter((strokes) => isSignature(strokes, 350))).toEqual([[stroke(9, 60)]]);
});

test.each([
  [{ health: 0, agreement: 0 }, ['health', 'agreement']],
  [{ health: 2, agreement: 1 }, ['agreement']],
  [{ health: 1, agreement: 3 }, ['health']],
])('a member who signed %j is asked for %j', (signedForms, types) => {
  const templates = { health: { version: 2 }, agreement: { version: 3 } };
  expect(formsToSign({ registrationComplete: false, signedForms }, templates)).toEqual(types);
});

test('a text pasted from a word processor falls into sections', () => {
  expect(sectionsOf('1. Taraflar\r\nİki taraf.\r\n \r\n\r\nA sentence.\nAnother.')).toEqual([
    { heading: '1. Taraflar', text: 'İki taraf.' },
    { heading: '', text: 'A sentence.\nAnother.' },
  ]);
});

test.each(Object.entries(STARTER_TEMPLATES))(
  'the starter %s could be published, and has the same sections in both languages',
  (id, content) => {
    expect(templateSchema.parse({ ...content, id, version: 1 })).toMatchObject(content);
    const shape = (text) => sectionsOf(text).map(({ heading }) => heading !== '');
    expect(shape(content.body.tr)).toEqual(shape(content.body.en));
  },
);
