import { mdiArrowDown, mdiArrowUp, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '@/components/forms/choice-field';
import { LocalizedField } from '@/components/forms/localized-field';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { IconButton } from '@/components/primitives/icon-button';
import { blankQuestion, MOST_QUESTIONS, type SurveyDraft } from '@/domain/news/drafts';
import { QUESTION_KINDS } from '@/domain/news/records';
import { newId } from '@/services/ids';

import { OptionsEditor } from './options-editor';

export function QuestionsEditor({ control }: { control: Control<SurveyDraft> }): ReactElement {
  const { t } = useTranslation('news', { keyPrefix: 'surveyEditor' });
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' });
  const kinds = QUESTION_KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }));
  return (
    <>
      {fields.map(({ id }, index) => {
        const name = `questions.${index}` as const;
        const place = { position: index + 1 };
        return (
          // The fields inside are bound by position, so a question that moves is built afresh.
          <Card key={`${id} ${index}`} className="gap-3">
            <LocalizedField control={control} name={`${name}.text`} label={t('question', place)} />
            <ChoiceField
              control={control}
              name={`${name}.kind`}
              label={t('kind')}
              options={kinds}
            />
            <OptionsEditor control={control} name={name} />
            {fields.length > 1 && (
              <View className="-mb-2 flex-row border-t border-line pt-2">
                <IconButton
                  plain
                  icon={mdiArrowUp}
                  label={t('moveUp', place)}
                  disabled={index === 0}
                  onPress={() => swap(index, index - 1)}
                />
                <IconButton
                  plain
                  icon={mdiArrowDown}
                  label={t('moveDown', place)}
                  disabled={index === fields.length - 1}
                  onPress={() => swap(index, index + 1)}
                />
                <View className="flex-1" />
                <IconButton
                  plain
                  icon={mdiTrashCanOutline}
                  color="danger"
                  label={t('removeQuestion', place)}
                  onPress={() => remove(index)}
                />
              </View>
            )}
          </Card>
        );
      })}
      {fields.length < MOST_QUESTIONS && (
        <Button
          variant="soft"
          icon={mdiPlus}
          label={t('addQuestion')}
          onPress={() =>
            append(blankQuestion(newId()), { focusName: `questions.${fields.length}.text` })
          }
        />
      )}
    </>
  );
}
