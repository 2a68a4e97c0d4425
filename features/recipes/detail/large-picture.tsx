import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Touchable } from '@/components/primitives/touchable';
import type { Recipe } from '@/domain/recipes/records';

import { RecipePicture } from '../recipe-picture';
import { FullScreenImage } from './full-screen-image';

/** The header image of `recipe`. Pressing it opens the image in full screen. */
export function LargePicture({ recipe, height }: { recipe: Recipe; height: number }): ReactElement {
  const { t } = useTranslation('recipes');
  const [isFullScreen, setIsFullScreen] = useState(false);

  const headerImage = <RecipePicture recipe={recipe} size="full" style={{ height }} />;
  if (!recipe.imageUrl) return headerImage;
  return (
    <>
      <Touchable label={t('enlarge')} onPress={() => setIsFullScreen(true)}>
        {headerImage}
      </Touchable>
      {isFullScreen && <FullScreenImage recipe={recipe} onClose={() => setIsFullScreen(false)} />}
    </>
  );
}
