import { mdiEyeOutline, mdiTrashCanOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDiscardGuard } from '@/components/forms/form-frames';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { confirm } from '@/components/overlays/dialog';
import { showToast } from '@/components/overlays/toast';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { useAction } from '@/components/use-action';
import type { RecipeInput } from '@/domain/recipes/contracts';
import type { Recipe } from '@/domain/recipes/records';
import { useNewId } from '@/services/ids';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { PreviewSheet } from './preview-sheet';
import { RecipeFields } from './recipe-fields';
import { blankForm, formOf, recipeFormSchema } from './recipe-form';
import { useRecipe } from '../use-recipes';
import { WithRecipe } from '../with-recipe';

function Editor({ recipe }: { recipe?: Recipe }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const navigation = useNavigation();
  const newId = useNewId();
  const id = recipe?.id ?? newId;
  const [preview, setPreview] = useState<RecipeInput>();
  const [publishing, setPublishing] = useState(false);

  const form = useSchemaForm({
    schema: recipeFormSchema,
    defaults: recipe ? formOf(recipe) : blankForm(id),
    async onSubmit(input) {
      await callServer('saveRecipe', input);
      showToast(t(input.published ? 'editor.published' : 'editor.draftSaved'));
      navigation.goBack();
    },
  });
  // The form may have opened from the cache, before another admin's change arrived.
  const catchUp = useEffectEvent(() => {
    if (recipe && !form.dirty) form.reset(formOf(recipe));
  });
  useEffect(() => catchUp(), [recipe]);

  const save = (published: boolean): Promise<void> => {
    setPublishing(published);
    form.setValue('published', published);
    return form.submit();
  };
  const showPreview = (): Promise<void> => {
    form.setValue('published', false);
    return form.handleSubmit((input) => setPreview(input))();
  };
  const remove = useAction(async () => {
    const confirmed = await confirm({
      title: t('editor.delete.title'),
      message: t('editor.delete.message'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await callServer('deleteRecipe', { id });
    showToast(t('editor.delete.done'));
    navigation.goBack();
  });
  const busy = form.busy || remove.busy;
  useDiscardGuard({ dirty: form.dirty, busy });

  return (
    <Screen
      title={t(recipe ? 'editor.edit' : 'manage.new')}
      actions={
        <IconButton icon={mdiEyeOutline} label={t('editor.preview')} onPress={showPreview} />
      }
      footer={
        <>
          <Notice tone="danger" message={form.error} />
          <View className="flex-row gap-2.5">
            <Button
              variant="outline"
              label={t(recipe?.published ? 'editor.unpublish' : 'editor.saveDraft')}
              busy={form.busy && !publishing}
              disabled={busy}
              onPress={() => save(false)}
              className="shrink grow"
            />
            <Button
              label={recipe?.published ? t('common:save') : t('editor.publish')}
              busy={form.busy && publishing}
              disabled={busy}
              onPress={() => save(true)}
              className="shrink grow"
            />
          </View>
        </>
      }
    >
      <RecipeFields control={form.control} id={id} />
      {recipe && (
        <Button
          variant="danger"
          icon={mdiTrashCanOutline}
          label={t('editor.delete.button')}
          busy={remove.busy}
          onPress={remove.run}
          className="mt-3"
        />
      )}
      {preview && <PreviewSheet recipe={preview} onClose={() => setPreview(undefined)} />}
    </Screen>
  );
}

export function EditRecipeScreen(): ReactElement {
  const recipeId = useParams<'EditRecipe'>()?.recipeId;
  const live = useRecipe(recipeId);
  if (!recipeId) return <Editor />;
  return <WithRecipe live={live}>{(recipe) => <Editor recipe={recipe} />}</WithRecipe>;
}
