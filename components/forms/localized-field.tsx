import { type ReactElement, useState } from 'react';
import { type FieldError, type FieldValues, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type Language, type Localized, otherLanguage } from '@/domain/localized';
import { useFormat } from '@/localization/use-format';

import { type BoundFieldProps, Field } from './field';
import { Input, type InputProps } from '../primitives/input';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

/** Studio text in the admin's own language, with the other one a tap away. */
export function LocalizedField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  className,
  ...input
}: BoundFieldProps<Values> & InputProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormat();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const text: Localized = value;
  const errors = fieldState.error as (FieldError & Partial<Localized<FieldError>>) | undefined;
  const second = otherLanguage(language);
  const [showBoth, setShowBoth] = useState(text[second] !== '');
  const secondName = { label, language: t(`field.languages.${second}`) };

  const box = (
    boxLanguage: Language,
    boxLabel: string,
    error: string | undefined,
  ): ReactElement => (
    <Field label={boxLabel} error={error} hint={boxLanguage === language ? hint : undefined}>
      <Input
        {...input}
        ref={boxLanguage === language ? ref : undefined}
        label={boxLabel}
        value={text[boxLanguage]}
        invalid={error !== undefined}
        onChangeText={(typed) => onChange({ ...text, [boxLanguage]: typed })}
      />
    </Field>
  );

  return (
    <View className={`${showBoth ? 'gap-3' : ''} ${className ?? ''}`}>
      {box(language, label, errors?.[language]?.message ?? errors?.message)}
      {showBoth ? (
        box(second, t('field.inLanguage', secondName), errors?.[second]?.message)
      ) : (
        <Touchable
          label={`${t('field.addLanguage', secondName)}: ${label}`}
          onPress={() => setShowBoth(true)}
          className="-mb-3 min-h-11 justify-center self-end px-1"
        >
          <Text variant="label" color="brand">
            {t('field.addLanguage', secondName)}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
