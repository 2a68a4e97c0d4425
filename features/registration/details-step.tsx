import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MomentField } from '@/components/forms/moment-field';
import { Hero } from '@/components/patterns/hero';
import { Text } from '@/components/primitives/text';
import { EARLIEST_BIRTH_DATE } from '@/domain/account/registration';
import { hasSignedBefore } from '@/domain/account/templates';
import { useStudioToday } from '@/services/clock';
import { useProfile } from '@/services/session/profile';

import type { RegistrationFlow } from './use-registration';
import { NameField, PhoneField } from '../settings/profile-fields';

export function DetailsStep({ form: { control }, toSign }: RegistrationFlow): ReactElement {
  const { t } = useTranslation('account');
  const today = useStudioToday();
  const greeting = hasSignedBefore(useProfile()) ? 'again' : 'welcome';
  const forms = toSign.map((type) => t(`forms.${type}`)).join(', ');
  return (
    <>
      <Hero>
        <View className="gap-1">
          <Text variant="heading" color="on-hero">
            {t(`registration.${greeting}`)}
          </Text>
          <Text color="on-hero">{t(`registration.${greeting}Hint`, { forms })}</Text>
        </View>
      </Hero>
      <NameField control={control} name="name" />
      <MomentField
        control={control}
        name="birthDate"
        mode="date"
        label={t('details.birthDate')}
        min={EARLIEST_BIRTH_DATE}
        max={today}
      />
      <PhoneField control={control} name="phone" />
    </>
  );
}
