import { readFile } from 'node:fs/promises';

import { STARTER_RECIPES } from '@/content/recipes';
import { studioFolder } from '@/domain/media/paths';
import { db } from '@/functions/src/core/firebase';
import { collection, read } from '@/functions/src/core/store';
import { storeFile } from '@/functions/src/media/files';
import { setListed } from '@/functions/src/recipes/cookbook';

/** Publishes the starter recipes that the studio lacks, and leaves those that it has as they are. */
export async function loadStarterRecipes(now: Date): Promise<void> {
  const prepared = Object.entries(STARTER_RECIPES).map(async ([id, content], index) => {
    if (await read(collection('recipes').doc(id))) return [];
    const imageUrl = `${studioFolder('recipes', id)}/starter`;
    const picture = await readFile(`content/recipes/pictures/${id}.jpg`);
    const { blurhash } = await storeFile(imageUrl, 'picture', picture);
    // The cookbook lists the newest first, so this keeps the starters in their written order.
    const createdAt = new Date(now.getTime() - index);
    return [{ ...content, id, imageUrl, blurhash, published: true, createdAt }];
  });
  const recipes = (await Promise.all(prepared)).flat();

  await db.runTransaction(async (transaction) => {
    await setListed(
      transaction,
      recipes.map(({ id }) => id),
      true,
    );
    for (const recipe of recipes) transaction.create(collection('recipes').doc(recipe.id), recipe);
  });
}
