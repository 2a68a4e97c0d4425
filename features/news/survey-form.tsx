import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import { FormScreen } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Freshness } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Input } from '@/components/primitives/input';
import type { Answers, Question, Survey } from '@/domain/news/records';
import { answersSchema, blankAnswers } from '@/domain/news/surveys';
import { useFormat } from '@/localization/use-format';
import type { Live } from '@/services/live/live';
import { callServer } from '@/services/server';

import { ChoiceList } from './choice-list';
import { QuestionCard, SurveyHero } from './survey-parts';
import { useNewsDates } from './use-news-dates';

function AnswerField({
  control,
  question,
}: {
  control: Control<Answers>;
  question: Question;
}): ReactElement {
  const { t } = useTranslation('news');
  const format = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: question.id });
  return (
    <Field ref={ref} error={error?.message}>
      {typeof value === 'string' ? (
        <Input
          multiline
          label={format.content(question.text)}
          placeholder={t('survey.placeholder')}
          value={value}
          invalid={invalid}
          onChangeText={onChange}
        />
      ) : (
        <ChoiceList question={question} chosen={value} onChange={onChange} />
      )}
    </Field>
  );
}

export function SurveyForm({
  survey,
  live,
}: {
  survey: Survey;
  live: Live<unknown>;
}): ReactElement {
  const { t } = useTranslation('news');
  const dates = useNewsDates();
  const { id: surveyId, revision, questions } = survey;
  const form = useSchemaForm({
    schema: answersSchema(questions),
    defaults: blankAnswers(questions),
    onSubmit: (answers) => callServer('answerSurvey', { surveyId, revision, answers }),
  });
  return (
    <FormScreen title={t('survey.title')} form={form} button={{ label: t('survey.submit') }}>
      <Freshness live={live} />
      <SurveyHero
        survey={survey}
        status={t('survey.questions', { count: questions.length })}
        detail={dates.closing(survey)}
      />
      {questions.map((question) => (
        <QuestionCard
          key={question.id}
          survey={survey}
          question={question}
          instruction={t(`survey.instruction.${question.kind}`)}
        >
          <AnswerField control={form.control} question={question} />
        </QuestionCard>
      ))}
      <Notice message={t('survey.terms')} />
    </FormScreen>
  );
}
