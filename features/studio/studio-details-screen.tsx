import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { ContactStrip } from '@/components/patterns/contact-strip';
import { NotLoaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { Text } from '@/components/primitives/text';
import { displayPhone } from '@/domain/input/phone';
import { studioInfoSchema } from '@/domain/studio/contact-details';
import { STUDIO_INFO_ID, type StudioInfo } from '@/domain/studio/records';
import { useRecord } from '@/services/live/use-live';
import { callServer } from '@/services/server';

function DetailsForm({ info }: { info: StudioInfo | null }): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const navigation = useNavigation();
  const form = useSchemaForm({
    schema: studioInfoSchema,
    defaults: {
      name: info?.name ?? '',
      phone: displayPhone(info?.phone ?? ''),
      whatsapp: displayPhone(info?.whatsapp ?? ''),
      instagramHandle: info?.instagramHandle ? `@${info.instagramHandle}` : '',
    },
    async onSubmit(details) {
      await callServer('saveStudioInfo', details);
      navigation.goBack();
      showToast(t('common:saved'));
    },
  });
  const { control } = form;
  const understood = studioInfoSchema.safeParse(useWatch({ control })).data;
  const reachable = understood?.phone || understood?.whatsapp || understood?.instagramHandle;

  return (
    <FormScreen title={t('details.title')} form={form}>
      <TextField
        control={control}
        name="name"
        label={t('details.name')}
        hint={t('details.nameHint')}
        autoCapitalize="words"
      />
      <TextField control={control} name="phone" label={t('person.phone')} inputMode="tel" />
      <TextField
        control={control}
        name="whatsapp"
        label={t('common:contact.whatsapp')}
        hint={t('details.whatsappHint')}
        inputMode="tel"
      />
      <TextField
        control={control}
        name="instagramHandle"
        label={t('common:contact.instagram')}
        hint={t('details.instagramHint')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {reachable ? (
        <Section title={t('details.preview')}>
          <Text variant="caption" color="muted">
            {t('details.previewHint')}
          </Text>
          <ContactStrip {...understood} />
        </Section>
      ) : null}
    </FormScreen>
  );
}

export function StudioDetailsScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const info = useRecord('studioInfo', STUDIO_INFO_ID);
  if (info.data !== undefined) return <DetailsForm info={info.data} />;
  return (
    <Screen title={t('details.title')}>
      <NotLoaded live={info} />
    </Screen>
  );
}
