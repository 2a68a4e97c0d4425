import { studioFolder } from '@/domain/media/paths';
import type { recipesContracts } from '@/domain/recipes/contracts';

import { setListed } from './cookbook';
import { db } from '../core/firebase';
import type { Handlers } from '../core/handlers';
import { collection, read } from '../core/store';
import { filesIn, keepOnly, requireFile } from '../media/files';

/** A meal that was logged from a recipe goes on showing the picture that it had then. */
async function dropUnusedPictures(recipeId: string, current: string | null): Promise<void> {
  const folder = studioFolder('recipes', recipeId);
  const inUse = (await filesIn(folder)).map(async ({ path }) => {
    if (path === current) return path;
    const meals = await collection('meals').where('recipe.imageUrl', '==', path).limit(1).get();
    return meals.empty ? null : path;
  });
  await keepOnly(folder, await Promise.all(inUse));
}

export const recipesHandlers: Handlers<typeof recipesContracts> = {
  async saveRecipe(input, { now }) {
    const { id, imageUrl, published } = input;
    const picture = imageUrl
      ? await requireFile(studioFolder('recipes', id), imageUrl, 'picture')
      : undefined;
    const reference = collection('recipes').doc(id);
    await db.runTransaction(async (transaction) => {
      const createdAt = (await read(reference, transaction))?.createdAt ?? now;
      await setListed(transaction, [id], published);
      transaction.set(reference, { ...input, blurhash: picture?.blurhash ?? null, createdAt });
    });
    await dropUnusedPictures(id, imageUrl);
  },

  async deleteRecipe({ id }) {
    await db.runTransaction(async (transaction) => {
      await setListed(transaction, [id], false);
      transaction.delete(collection('recipes').doc(id));
    });
    const saved = await collection('savedRecipes').where('recipeId', '==', id).get();
    await Promise.all([...saved.docs.map(({ ref }) => ref.delete()), dropUnusedPictures(id, null)]);
  },
};
