import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '@/components/forms/choice-field';
import { FormScreen } from '@/components/forms/form-frames';
import { LocalizedField } from '@/components/forms/localized-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { UploadField } from '@/components/media/upload-field';
import { showToast } from '@/components/overlays/toast';
import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { studioFolder } from '@/domain/media/paths';
import { movementSchema } from '@/domain/programs/movement';
import { DISCIPLINES, type Movement, TARGET_AREAS } from '@/domain/programs/records';
import { useNewId } from '@/services/ids';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { useMovements } from './use-movements';

const UNWRITTEN = { tr: '', en: '' };

function MovementForm({ title, movement }: { title: string; movement?: Movement }): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const navigation = useNavigation();
  const newId = useNewId();
  const folder = studioFolder('movements', movement?.id ?? newId);
  const form = useSchemaForm({
    schema: movementSchema,
    defaults: movement ?? {
      id: newId,
      name: UNWRITTEN,
      description: UNWRITTEN,
      cue: UNWRITTEN,
      discipline: 'pilates',
      held: false,
    },
    async onSubmit(checked) {
      await callServer('saveMovement', checked);
      navigation.goBack();
      showToast(t('common:saved'));
    },
  });
  const { control } = form;

  return (
    <FormScreen form={form} title={title}>
      <LocalizedField control={control} name="name" label={t('fields.name')} />
      <UploadField
        control={control}
        name="videoUrl"
        label={t('fields.video')}
        kind="video"
        folder={folder}
      />
      <UploadField
        control={control}
        name="thumbnailUrl"
        label={t('fields.thumbnail')}
        kind="picture"
        folder={folder}
      />
      <LocalizedField
        control={control}
        name="description"
        label={t('fields.description')}
        multiline
      />
      <LocalizedField
        control={control}
        name="cue"
        label={t('fields.cue')}
        hint={t('library.cueHint')}
      />
      <ChoiceField
        control={control}
        name="discipline"
        label={t('fields.discipline')}
        options={DISCIPLINES.map((value) => ({ value, label: t(`disciplines.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="targetArea"
        label={t('fields.targetArea')}
        options={TARGET_AREAS.map((value) => ({ value, label: t(`areas.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="held"
        label={t('fields.countedIn')}
        hint={t('library.countedInHint')}
        options={[
          { value: false, label: t('fields.reps') },
          { value: true, label: t('fields.breaths') },
        ]}
      />
    </FormScreen>
  );
}

export function MovementEditorScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const movementId = useParams<'MovementEditor'>()?.movementId;
  const movements = useMovements();
  if (!movementId) return <MovementForm title={t('library.new')} />;

  const movement = movements.data?.[movementId];
  if (movement)
    return <MovementForm key={movementId} title={t('library.edit')} movement={movement} />;
  return (
    <Screen title={t('library.edit')}>
      <Loaded live={movements}>{() => <Gone />}</Loaded>
    </Screen>
  );
}
