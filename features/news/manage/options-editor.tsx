import { mdiClose, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import {
  type Control,
  type FieldError,
  useController,
  useFieldArray,
  useWatch,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Input } from '@/components/primitives/input';
import { Text } from '@/components/primitives/text';
import { type Language, type Localized, otherLanguage } from '@/domain/localized';
import { OPTIONS, type SurveyDraft } from '@/domain/news/drafts';
import { useFormat } from '@/localization/use-format';

interface OptionFieldProps {
  control: Control<SurveyDraft>;
  name: `questions.${number}.options.${number}`;
  label: string;
  languages: Language[];
}

function OptionField({ control, name, label, languages }: OptionFieldProps): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const errors = fieldState.error as (FieldError & Partial<Localized<FieldError>>) | undefined;
  return (
    <Field ref={ref} error={(errors?.tr ?? errors?.en ?? errors)?.message} className="flex-1">
      {languages.map((language, index) => {
        const boxLabel =
          index === 0
            ? label
            : t('field.inLanguage', { label, language: t(`field.languages.${language}`) });
        return (
          <Input
            key={language}
            label={boxLabel}
            placeholder={boxLabel}
            value={value[language]}
            invalid={fieldState.invalid}
            onChangeText={(typed) => onChange({ ...value, [language]: typed })}
            trailing={
              languages.length > 1 && (
                <Text variant="micro" color="muted">
                  {language.toUpperCase()}
                </Text>
              )
            }
          />
        );
      })}
    </Field>
  );
}

interface OptionsEditorProps {
  control: Control<SurveyDraft>;
  name: `questions.${number}`;
}

/** A question's options. They take a second language once the question has one. */
export function OptionsEditor({ control, name }: OptionsEditorProps): ReactElement | null {
  const { t } = useTranslation('news');
  const { language } = useFormat();
  const { fields, append, remove } = useFieldArray({ control, name: `${name}.options` });
  const { kind, text, options } = useWatch({ control, name });
  if (kind === 'text') return null;

  const second = otherLanguage(language);
  const bilingual = [text, ...options].some((written) => written[second] !== '');
  return (
    <Field label={t('surveyEditor.options')}>
      <View className={bilingual ? 'gap-4' : 'gap-2'}>
        {fields.map(({ id }, index) => (
          <View key={id} className="-mr-2 flex-row">
            <OptionField
              control={control}
              name={`${name}.options.${index}`}
              label={t('surveyEditor.option', { position: index + 1 })}
              languages={bilingual ? [language, second] : [language]}
            />
            <View className="pt-1">
              <IconButton
                plain
                icon={mdiClose}
                color="muted"
                label={t('surveyEditor.removeOption', { position: index + 1 })}
                disabled={fields.length <= OPTIONS.fewest}
                onPress={() => remove(index)}
              />
            </View>
          </View>
        ))}
      </View>
      {fields.length < OPTIONS.most && (
        <Button
          compact
          variant="link"
          icon={mdiPlus}
          label={t('surveyEditor.addOption')}
          onPress={() => append({ tr: '', en: '' })}
          className="self-start"
        />
      )}
    </Field>
  );
}
