import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlays/sheet';
import { Segmented } from '@/components/primitives/segmented';
import { LANGUAGE_NAMES, LANGUAGES } from '@/domain/localized';
import type { RecipeInput } from '@/domain/recipes/contracts';
import { useFormat } from '@/localization/use-format';
import { useNewId } from '@/services/ids';

import { RecipeBody } from '../detail/recipe-body';
import { RecipePicture } from '../recipe-picture';

export function PreviewSheet(props: { recipe: RecipeInput; onClose: () => void }): ReactElement {
  const { t } = useTranslation('recipes');
  const [language, setLanguage] = useState(useFormat().language);
  // Under an id of its own, each preview starts from the written servings, with nothing ticked.
  const recipe = { ...props.recipe, id: useNewId() };
  return (
    <Sheet title={t('editor.preview')} onClose={props.onClose}>
      {LANGUAGES.every((written) => recipe.title[written] !== '') && (
        <Segmented
          options={LANGUAGES.map((value) => ({ value, label: LANGUAGE_NAMES[value] }))}
          value={language}
          onChange={setLanguage}
        />
      )}
      <RecipePicture recipe={recipe} size="full" className="aspect-[3/2] w-full rounded-card" />
      <RecipeBody recipe={recipe} language={language} />
    </Sheet>
  );
}
