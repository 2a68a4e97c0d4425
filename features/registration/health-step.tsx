import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { TextField } from '@/components/forms/text-field';
import { Chip } from '@/components/primitives/chip';
import { Text } from '@/components/primitives/text';
import type { HealthQuestion } from '@/domain/account/records';
import type { RegistrationDraft } from '@/domain/account/registration';
import { useFormat } from '@/localization/use-format';

import { LegalText } from './legal-text';
import { MarkedCard } from './marked-card';
import type { RegistrationFlow } from './use-registration';

interface QuestionCardProps {
  control: Control<RegistrationDraft>;
  question: HealthQuestion;
  number: number;
}

function QuestionCard({ control, question, number }: QuestionCardProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const text = useFormat().content(question.text);
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: `answers.${question.id}.yes` });

  return (
    <MarkedCard marked={invalid}>
      <Field ref={ref} error={error?.message}>
        <Text variant="strong">{`${number}. ${text}`}</Text>
        <View
          role="radiogroup"
          aria-label={text}
          aria-invalid={invalid}
          className="mt-1 flex-row gap-2"
        >
          {[true, false].map((answer) => (
            <Chip
              key={String(answer)}
              label={t(answer ? 'common:yes' : 'common:no')}
              selected={value === answer}
              onPress={() => onChange(answer)}
              className="flex-1"
            />
          ))}
        </View>
      </Field>
      {value === true && (
        <TextField
          control={control}
          name={`answers.${question.id}.note`}
          label={t('registration.note', { number })}
          placeholder={t('registration.noteExample')}
          multiline
        />
      )}
    </MarkedCard>
  );
}

export function HealthStep({ form, templates: { health } }: RegistrationFlow): ReactElement {
  const format = useFormat();
  return (
    <>
      <LegalText body={format.content(health.body)} />
      {health.questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          control={form.control}
          question={question}
          number={index + 1}
        />
      ))}
    </>
  );
}
