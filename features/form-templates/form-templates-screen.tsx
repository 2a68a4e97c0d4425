import { mdiFileSign, mdiHeartPulse, mdiShieldLockOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import type { FormTemplate } from '@/domain/account/records';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';

import { useFormTemplates } from './use-form-templates';

const LOOKS = {
  health: { icon: mdiHeartPulse, tone: 'clay' },
  agreement: { icon: mdiFileSign, tone: 'brand' },
  notice: { icon: mdiShieldLockOutline, tone: 'water' },
} as const;

function TemplateRow({ id, version, publishedAt }: FormTemplate): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const date = useFormat().date(studioDate(publishedAt), 'long');
  return (
    <Row
      {...LOOKS[id]}
      title={t(`forms.${id}`)}
      subtitle={t('templates.published', { version, date })}
      onPress={() => navigation.navigate('FormTemplateEditor', { templateId: id })}
    />
  );
}

export function FormTemplatesScreen(): ReactElement {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('templates.title')}>
      <Loaded live={useFormTemplates()}>
        {({ health, agreement, notice }) => (
          <>
            <RowGroup caption={t('templates.signed')}>
              <TemplateRow {...health} />
              <TemplateRow {...agreement} />
            </RowGroup>
            <RowGroup caption={t('templates.shown')}>
              <TemplateRow {...notice} />
            </RowGroup>
            <Notice message={t('templates.hint')} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
