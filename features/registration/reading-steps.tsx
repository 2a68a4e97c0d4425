import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import { Section } from '@/components/patterns/section';
import { Card } from '@/components/primitives/card';
import { CheckRow } from '@/components/primitives/check-row';
import { Text } from '@/components/primitives/text';
import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { useFormat } from '@/localization/use-format';
import { useRecord } from '@/services/live/use-live';

import { LegalText } from './legal-text';
import { MarkedCard } from './marked-card';
import { NoticeCard } from './notice-sheet';
import type { RegistrationFlow } from './use-registration';

function useStudioName(): string {
  return useRecord('studioInfo', STUDIO_INFO_ID).data?.name ?? '';
}

export function AgreementStep({ templates: { agreement } }: RegistrationFlow): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const origin = [useStudioName(), t('forms.version', { version: agreement.version })];
  return (
    <Card className="gap-3.5">
      <Text variant="label" color="brand">
        {origin.filter(Boolean).join(' · ')}
      </Text>
      <LegalText body={format.content(agreement.body)} />
    </Card>
  );
}

/** The law wants the notice and the consent apart: the box belongs to the consent alone. */
export function PrivacyStep({ form: { control }, templates }: RegistrationFlow): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const studioName = useStudioName();
  const {
    field: { ref, value, onChange },
    fieldState: { error, invalid },
  } = useController({ control, name: 'consentGiven' });

  return (
    <>
      <Section title={t('forms.notice')}>
        <NoticeCard studioName={studioName} body={templates.notice.body} />
      </Section>
      <Section title={t('forms.consent')}>
        <MarkedCard marked={invalid}>
          <LegalText body={format.content(templates.health.consent)} />
          <Field ref={ref} error={error?.message}>
            <CheckRow label={t('registration.consent')} checked={value} onChange={onChange}>
              <Text variant="strong">{t('registration.consent')}</Text>
            </CheckRow>
          </Field>
        </MarkedCard>
      </Section>
    </>
  );
}
