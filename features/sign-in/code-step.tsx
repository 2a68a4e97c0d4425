import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { showToast } from '@/components/overlays/toast';
import { Button } from '@/components/primitives/button';
import { Input } from '@/components/primitives/input';
import { useAction } from '@/components/use-action';
import { useSecondsUntil } from '@/components/use-seconds-until';
import { CODE_LENGTH, extractCode } from '@/domain/auth/code';

import { requestCode, signInWithCode } from './sign-in-source';

const RESEND_AFTER_MS = 30_000;

const nextResend = (): number => Date.now() + RESEND_AFTER_MS;

function CodeEntry({ email }: { email: string }): ReactElement {
  const { t } = useTranslation('signIn');
  const [code, setCode] = useState('');
  const verify = useAction((digits: string) => signInWithCode(email, digits), 'inPlace');

  const type = (text: string): void => {
    const digits = extractCode(text);
    setCode(digits);
    if (digits.length === CODE_LENGTH && digits !== code) void verify.run(digits);
  };

  return (
    <>
      <Field label={t('code')} error={verify.error}>
        <Input
          label={t('code')}
          value={code}
          onChangeText={type}
          invalid={verify.error !== undefined}
          inputMode="numeric"
          autoComplete="one-time-code"
          autoFocus
          selectTextOnFocus
          className="text-center tracking-[10px]"
        />
      </Field>
      <Button
        label={t('submit')}
        busy={verify.busy}
        disabled={code.length < CODE_LENGTH}
        onPress={() => verify.run(code)}
      />
    </>
  );
}

export function CodeStep({
  email,
  onChangeAddress,
}: {
  email: string;
  onChangeAddress: () => void;
}): ReactElement {
  const { t } = useTranslation('signIn');
  const [resendAt, setResendAt] = useState(nextResend);
  const seconds = useSecondsUntil(resendAt);
  const resend = useAction(async () => {
    await requestCode(email);
    setResendAt(nextResend());
    showToast(t('resent'));
  });

  return (
    <>
      <CodeEntry key={resendAt} email={email} />
      <View>
        <Button
          compact
          variant="link"
          label={seconds > 0 ? t('resendIn', { seconds }) : t('resend')}
          disabled={seconds > 0}
          busy={resend.busy}
          onPress={resend.run}
        />
        <Button compact variant="link" label={t('otherAddress')} onPress={onChangeAddress} />
      </View>
    </>
  );
}
