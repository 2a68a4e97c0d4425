import { mdiEraser, mdiFileSign } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import { isSignature } from '@/domain/account/signature';

import { SignaturePad } from './signature-pad';
import type { RegistrationFlow } from './use-registration';

export interface SignatureStepProps extends RegistrationFlow {
  onDrawing: (drawing: boolean) => void;
}

function SignatureField({ form, onDrawing }: SignatureStepProps): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control: form.control, name: 'signature' });
  // Clear takes a fresh sheet. The first one shows what was drawn before a step back.
  const [sheet, setSheet] = useState({ number: 0, picture: value });
  const [width, setWidth] = useState(0);

  const clear = (): void => {
    setSheet({ number: sheet.number + 1, picture: '' });
    onChange('');
  };

  return (
    <Field ref={ref} label={t('registration.padHint')} error={error?.message}>
      <View
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        className={`h-[200px] overflow-hidden rounded-card border bg-on-hero ${invalid ? 'border-danger' : 'border-line'}`}
      >
        <SignaturePad
          key={sheet.number}
          label={t('registration.pad')}
          startWith={sheet.picture}
          onDrawing={onDrawing}
          onStroke={(picture, strokes) =>
            onChange(sheet.picture || isSignature(strokes, width) ? picture : '')
          }
        />
        <View pointerEvents="none" className="absolute inset-x-5 bottom-11 h-px bg-muted" />
      </View>
      <View className="flex-row items-center gap-3 pt-1">
        <Text variant="strong" className="flex-1">
          {form.getValues('name')}
        </Text>
        <Button
          compact
          variant="outline"
          icon={mdiEraser}
          label={t('common:clear')}
          onPress={clear}
        />
      </View>
    </Field>
  );
}

export function SignatureStep(props: SignatureStepProps): ReactElement {
  const { t } = useTranslation('account');
  return (
    <>
      <SignatureField {...props} />
      <RowGroup caption={t('registration.signing')}>
        {props.toSign.map((type) => (
          <Row
            key={type}
            icon={mdiFileSign}
            title={t(`forms.${type}`)}
            subtitle={t('forms.version', { version: props.templates[type].version })}
          />
        ))}
      </RowGroup>
    </>
  );
}
