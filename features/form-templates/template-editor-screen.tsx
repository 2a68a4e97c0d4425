import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import { LocalizedField } from '@/components/forms/localized-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import type { FormTemplate } from '@/domain/account/records';
import { templateSchema } from '@/domain/account/templates';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { QuestionFields } from './question-fields';
import { useFormTemplates } from './use-form-templates';

/** A long text scrolls inside its box, which then fits above the keyboard. */
const TEXT_BOX = { short: { height: 168 }, long: { height: 264 } };

function Editor({ template }: { template: FormTemplate }): ReactElement {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { id, body, questions, consent } = template;
  const [version] = useState(template.version + 1);

  const form = useSchemaForm({
    schema: templateSchema,
    defaults: { id, version, body, questions, consent },
    async onSubmit(edited) {
      const count = await callServer('countSigners', { templateId: id });
      const confirmed = await confirm({
        title: t('templates.confirmTitle', { version }),
        message:
          count === 0
            ? t('templates.nobodySigns')
            : `${t('templates.signAgain', { count })} ${t('templates.untilThen')}`,
        confirmLabel: t('templates.confirm'),
      });
      if (!confirmed) return;
      await callServer('publishFormTemplate', edited);
      showToast(t('templates.done', { version }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={t(`forms.${id}`)}
      form={form}
      button={{ label: t('templates.publish', { version }), disabled: !form.dirty }}
    >
      {id !== 'notice' && <Notice tone="amber" message={t('templates.warning')} />}
      <LocalizedField
        control={form.control}
        name="body"
        label={t('templates.text')}
        hint={t('templates.textHint')}
        multiline
        style={TEXT_BOX[id === 'health' ? 'short' : 'long']}
      />
      {id === 'health' && (
        <>
          <QuestionFields control={form.control} />
          <LocalizedField
            control={form.control}
            name="consent"
            label={t('forms.consent')}
            multiline
            style={TEXT_BOX.long}
          />
        </>
      )}
    </FormScreen>
  );
}

export function TemplateEditorScreen(): ReactElement {
  const { t } = useTranslation('account');
  const { templateId } = useParams<'FormTemplateEditor'>();
  const live = useFormTemplates();
  const template = live.data && Object.values(live.data).find(({ id }) => id === templateId);
  if (template) return <Editor key={template.id} template={template} />;
  return (
    <Screen title={t('templates.title')}>
      <Loaded live={live}>{() => <Gone />}</Loaded>
    </Screen>
  );
}
