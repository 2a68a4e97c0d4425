import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormScreen } from '@/components/forms/form-frames';
import { LocalizedField } from '@/components/forms/localized-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { programSchema } from '@/domain/programs/program';
import { DISCIPLINES, LEVELS, type Program } from '@/domain/programs/records';
import { useNewId } from '@/services/ids';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';
import { useProfile } from '@/services/session/profile';

import { CoverField } from './cover-field';
import { DaysField } from './days-field';
import { OwnTextField } from './own-text-field';
import { saveOwnProgram } from '../program-source';
import { type Catalogue, findProgram, useCatalogue } from '../use-catalogue';

interface ProgramFormProps extends Catalogue {
  title: string;
  program: Program | undefined;
}

/** An admin edits a studio program here, and a member one of their own. */
function ProgramForm({ title, program, mine, movements }: ProgramFormProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const navigation = useNavigation();
  const user = useProfile();
  const forStudio = user.role === 'admin';
  const id = useNewId();
  const form = useSchemaForm({
    schema: programSchema,
    defaults: program ?? {
      id,
      name: { tr: '', en: '' },
      description: { tr: '', en: '' },
      discipline: 'pilates',
      level: forStudio ? 'beginner' : null,
      days: [{ items: [] }],
      coverMovementId: '',
    },
    async onSubmit(checked) {
      if (forStudio) await callServer('saveStudioProgram', checked);
      else await saveOwnProgram(user.id, checked, mine);
      navigation.goBack();
      showToast(t('common:saved'));
    },
  });
  const { control } = form;
  const WordsField = forStudio ? LocalizedField : OwnTextField;

  return (
    <FormScreen form={form} title={title}>
      <WordsField control={control} name="name" label={t('fields.name')} />
      <ChoiceField
        control={control}
        name="discipline"
        label={t('fields.discipline')}
        options={DISCIPLINES.map((value) => ({ value, label: t(`disciplines.${value}`) }))}
      />
      {(forStudio || program?.level) && (
        <ChoiceField
          control={control}
          name="level"
          label={t('fields.level')}
          options={LEVELS.map((value) => ({ value, label: t(`levels.${value}`) }))}
        />
      )}
      <DaysField control={control} getValues={form.getValues} movements={movements} />
      <CoverField control={control} movements={movements} />
      <WordsField control={control} name="description" label={t('fields.description')} multiline />
    </FormScreen>
  );
}

export function ProgramEditorScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const programId = useParams<'ProgramEditor'>()?.programId;
  const live = useCatalogue();
  const title = t(programId ? 'editor.edit' : 'editor.new');
  const program = live.data && findProgram(live.data, programId);
  if (live.data && (program || !programId))
    return <ProgramForm key={programId} title={title} program={program} {...live.data} />;
  return (
    <Screen title={title}>
      <Loaded live={live}>{() => <Gone />}</Loaded>
    </Screen>
  );
}
