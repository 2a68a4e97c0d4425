import { mdiSilverwareForkKnife } from '@mdi/js';
import type { ReactElement } from 'react';

import { MediaImage, type MediaImageProps } from '@/components/media/media-image';
import type { Recipe } from '@/domain/recipes/records';

type RecipePictureProps = Omit<MediaImageProps, 'path'> & {
  recipe: Pick<Recipe, 'imageUrl'> & Partial<Pick<Recipe, 'blurhash'>>;
};

export function RecipePicture({ recipe, ...image }: RecipePictureProps): ReactElement {
  return (
    <MediaImage
      path={recipe.imageUrl}
      blurhash={recipe.blurhash}
      icon={mdiSilverwareForkKnife}
      tone="clay"
      {...image}
    />
  );
}
