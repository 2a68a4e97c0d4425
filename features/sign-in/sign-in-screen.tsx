import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Page } from '@/components/patterns/page';
import { ScrollArea } from '@/components/patterns/scroll-area';
import { Button } from '@/components/primitives/button';
import { Logo } from '@/components/primitives/logo';
import { Text } from '@/components/primitives/text';
import { LANGUAGE_NAMES, otherLanguage } from '@/domain/localized';
import { setPreferences, usePreferences } from '@/services/preferences';

import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { NoticeSheet } from '../registration/notice-sheet';

export function SignInScreen({ onCodeSent }: { onCodeSent: () => void }): ReactElement {
  const { t } = useTranslation('signIn');
  const offered = otherLanguage(usePreferences((preferences) => preferences.language));
  const [email, setEmail] = useState('');
  const [awaitingCode, setAwaitingCode] = useState(false);
  const [readingNotice, setReadingNotice] = useState(false);

  const codeSent = (address: string): void => {
    setEmail(address);
    setAwaitingCode(true);
    onCodeSent();
  };

  return (
    <Page>
      <ScrollArea>
        <View className="grow" />
        <View className="items-center gap-1 pb-6 pt-5">
          <Logo size={100} />
          <Text variant="display" role="heading" className="mt-4 text-center">
            {t(awaitingCode ? 'checkMail' : 'welcome')}
          </Text>
          <Text color="muted" className="max-w-full text-center">
            {awaitingCode ? t('sentTo', { email }) : t('tagline')}
          </Text>
        </View>
        {awaitingCode ? (
          <CodeStep email={email} onChangeAddress={() => setAwaitingCode(false)} />
        ) : (
          <EmailStep initialEmail={email} onCodeSent={codeSent} />
        )}
        <View className="grow-[2]" />
        <View className="flex-row flex-wrap justify-center">
          <Button
            compact
            variant="link"
            label={t('notice')}
            onPress={() => setReadingNotice(true)}
          />
          <Button
            compact
            variant="link"
            label={LANGUAGE_NAMES[offered]}
            onPress={() => setPreferences({ language: offered })}
          />
        </View>
      </ScrollArea>
      {readingNotice && <NoticeSheet onClose={() => setReadingNotice(false)} />}
    </Page>
  );
}
