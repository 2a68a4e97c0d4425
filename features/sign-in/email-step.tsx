import { mdiArrowRight } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import { Button } from '@/components/primitives/button';
import { Input } from '@/components/primitives/input';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import { isEmail, normalizeEmail } from '@/domain/input/email';
import { Refusal } from '@/domain/refusal';

import { requestCode } from './sign-in-source';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

/** It does without the form library and the schemas, to keep the first screen small. */
export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation('signIn');
  const [typed, setTyped] = useState(initialEmail);
  const send = useAction(async () => {
    const email = normalizeEmail(typed);
    if (!isEmail(email)) throw new Refusal('emailInvalid');
    await requestCode(email);
    onCodeSent(email);
  }, 'inPlace');

  return (
    <>
      <Field label={t('email')} error={send.error}>
        <Input
          label={t('email')}
          placeholder={t('emailExample')}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={() => send.run()}
          invalid={send.error !== undefined}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
        />
      </Field>
      <Button
        label={t('sendCode')}
        trailingIcon={mdiArrowRight}
        busy={send.busy}
        onPress={send.run}
      />
      <Text variant="caption" color="muted" className="text-center">
        {t('noPassword')}
      </Text>
    </>
  );
}
