import { z } from 'zod';

import { problem } from '../refusal';
import type { Answers, Question, Survey } from './records';

const LONGEST_ANSWER = 1000;

export function isOpen(survey: Pick<Survey, 'closesAt'>, now: Date): boolean {
  return now < survey.closesAt;
}

export function blankAnswers(questions: readonly Question[]): Answers {
  return Object.fromEntries(questions.map(({ id, kind }) => [id, kind === 'text' ? '' : []]));
}

function answerSchema({ kind, options }: Question): z.ZodType<Answers[string], Answers[string]> {
  if (kind === 'text') return z.string().trim().max(LONGEST_ANSWER);
  return z
    .array(z.int().min(0).lt(options.length))
    .overwrite((positions) => [...new Set(positions)].sort((a, b) => a - b))
    .max(kind === 'single' ? 1 : options.length)
    .refine((positions) => positions.length > 0, problem('surveyChoiceMissing'));
}

/** Every choice must be made. Text may be left out, unless that leaves nothing at all. */
export function answersSchema(questions: readonly Question[]): z.ZodType<Answers, Answers> {
  const firstField = questions.slice(0, 1).map(({ id }) => id);
  return z
    .strictObject(
      Object.fromEntries(questions.map((question) => [question.id, answerSchema(question)])),
    )
    .refine(
      (answers) => Object.values(answers).some((answer) => answer !== ''),
      problem('surveyLeftBlank', firstField),
    );
}

export function choiceKey(questionId: string, position: number): string {
  return `${questionId}:${position}`;
}

export function choicesIn(answers: Answers): string[] {
  return Object.entries(answers).flatMap(([questionId, answer]) =>
    typeof answer === 'string' ? [] : answer.map((position) => choiceKey(questionId, position)),
  );
}
