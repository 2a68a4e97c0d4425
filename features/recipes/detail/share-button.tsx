import { mdiExportVariant } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/overlays/toast';
import { IconButton } from '@/components/primitives/icon-button';
import { useAction } from '@/components/use-action';
import { ingredientsFor } from '@/domain/recipes/ingredients';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';

import { usePreparation } from '../use-preparation';
import { useRecipeWords } from '../use-recipe-words';
import { shareText } from './share-text';

/** Shares the ingredients as they stand on the page: scaled, and with their ticks. */
export function ShareButton({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const words = useRecipeWords();
  const { servings, ticked } = usePreparation(recipe);
  const share = useAction(async () => {
    const title = `${format.content(recipe.title)} (${words.servings(servings)})`;
    const lines = ingredientsFor(recipe, servings, format.language).map(
      ({ text, isHeading }, index) =>
        isHeading ? text : `${ticked.includes(index) ? '✓' : '•'} ${text}`,
    );
    const outcome = await shareText(title, [title, '', ...lines].join('\n'));
    if (outcome === 'copied') showToast(t('listCopied'));
  });
  return <IconButton icon={mdiExportVariant} label={t('shareList')} onPress={share.run} />;
}
