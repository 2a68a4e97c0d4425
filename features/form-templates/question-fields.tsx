import { mdiArrowUp, mdiPlus, mdiTrashCanOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';

import { LocalizedField } from '@/components/forms/localized-field';
import { Section } from '@/components/patterns/section';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { IconButton } from '@/components/primitives/icon-button';
import { MOST_QUESTIONS, type templateSchema } from '@/domain/account/templates';
import { newId } from '@/services/ids';

export function QuestionFields({
  control,
}: {
  control: Control<z.input<typeof templateSchema>>;
}): ReactElement {
  const { t } = useTranslation('account');
  const { fields, append, remove, swap } = useFieldArray({ control, name: 'questions' });
  return (
    <Section title={t('templates.questions')}>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id} className="gap-3">
            <LocalizedField
              control={control}
              name={`questions.${index}.text`}
              label={t('templates.question', { number })}
              multiline
            />
            <View className="flex-row justify-end gap-2">
              <IconButton
                icon={mdiArrowUp}
                label={t('templates.moveUp', { number })}
                disabled={index === 0}
                onPress={() => swap(index, index - 1)}
              />
              <IconButton
                icon={mdiTrashCanOutline}
                color="danger"
                label={t('templates.removeQuestion', { number })}
                disabled={fields.length === 1}
                onPress={() => remove(index)}
              />
            </View>
          </Card>
        );
      })}
      {fields.length < MOST_QUESTIONS && (
        <Button
          variant="soft"
          icon={mdiPlus}
          label={t('templates.addQuestion')}
          onPress={() => append({ id: newId(), text: { tr: '', en: '' } })}
        />
      )}
    </Section>
  );
}
