import { z } from 'zod';

import {
  calendarDateSchema,
  clockTimeSchema,
  idSchema,
  localizedText,
  optionalLocalizedText,
} from '../input/schemas';
import { tidySpaces } from '../input/text';
import { inLanguage, LANGUAGES, type Localized } from '../localized';
import { mediaPathSchema } from '../media/paths';
import { problem } from '../refusal';
import { type Question, QUESTION_KINDS, type Survey } from './records';
import { addDays, type CalendarDate } from '../time/calendar-date';
import { studioDate, studioInstant, studioTime } from '../time/studio-time';

export const MOST_QUESTIONS = 20;
export const OPTIONS = { fewest: 2, most: 10 };

const titleSchema = localizedText(100);

export const announcementSchema = z.object({
  id: idSchema,
  title: titleSchema,
  body: localizedText(5000),
  imageUrl: mediaPathSchema.nullable(),
});

/** Case is ignored but accents are not: "sık" and "şık" are different answers. */
function readAlike(a: Localized, b: Localized): boolean {
  const plain = (text: string): string => tidySpaces(text).replace(/[İı]/g, 'i').toLowerCase();
  return LANGUAGES.some(
    (language) => plain(inLanguage(a, language)) === plain(inLanguage(b, language)),
  );
}

function checkOptions({ kind, options }: Question, context: z.RefinementCtx): void {
  if (kind !== 'text' && options.length < OPTIONS.fewest)
    context.addIssue({ code: 'custom', ...problem('invalidInput', ['options']) });

  options.forEach((option, position) => {
    const path = ['options', position];
    if (option.tr + option.en === '')
      context.addIssue({ code: 'custom', ...problem('required', path) });
    else if (options.slice(0, position).some((earlier) => readAlike(earlier, option)))
      context.addIssue({ code: 'custom', ...problem('surveyOptionRepeated', path) });
  });
}

const questionSchema = z
  .object({
    id: idSchema,
    text: localizedText(300),
    kind: z.enum(QUESTION_KINDS),
    options: z.array(optionalLocalizedText(120)).max(OPTIONS.most),
  })
  // The editor keeps the options of a question that became a text one, in case it changes back.
  .overwrite((question) => (question.kind === 'text' ? { ...question, options: [] } : question))
  .superRefine(checkOptions);

export const surveySchema = z.object({
  id: idSchema,
  title: titleSchema,
  closingDate: calendarDateSchema,
  closingTime: clockTimeSchema,
  questions: z
    .array(questionSchema)
    .min(1)
    .max(MOST_QUESTIONS)
    .refine((questions) => new Set(questions.map(({ id }) => id)).size === questions.length),
});

export type SurveyDraft = z.output<typeof surveySchema>;

export const newSurveySchema = surveySchema.refine(
  (draft) => closingOf(draft) > new Date(),
  problem('surveyClosesInPast', ['closingDate']),
);

export function closingOf(draft: SurveyDraft): Date {
  return studioInstant(draft.closingDate, draft.closingTime);
}

export function blankQuestion(id: string): Question {
  const blank = (): Localized => ({ tr: '', en: '' });
  return { id, kind: 'single', text: blank(), options: [blank(), blank()] };
}

export function blankSurvey(id: string, today: CalendarDate): SurveyDraft {
  return {
    id,
    title: { tr: '', en: '' },
    closingDate: addDays(today, 7),
    closingTime: '21:00',
    questions: [blankQuestion('first')],
  };
}

export function draftOf({ id, title, questions, closesAt }: Survey): SurveyDraft {
  return {
    id,
    title,
    closingDate: studioDate(closesAt),
    closingTime: studioTime(closesAt),
    // A text question gets blank options, to be filled in if its kind is changed.
    questions: questions.map((question) =>
      question.kind === 'text'
        ? { ...question, options: blankQuestion(question.id).options }
        : question,
    ),
  };
}
