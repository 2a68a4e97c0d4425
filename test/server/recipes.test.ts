import { STARTER_RECIPES } from '@/content/recipes';
import { MAX_CARD_BYTES } from '@/domain/media/limits';
import { studioFolder } from '@/domain/media/paths';
import { recipeSchema } from '@/domain/recipes/contracts';
import { COOKBOOK_ID, MAX_PUBLISHED_RECIPES } from '@/domain/recipes/records';
import { db } from '@/functions/src/core/firebase';
import { collection, read } from '@/functions/src/core/store';
import { filesIn, findFile, storeFile } from '@/functions/src/media/files';
import { loadStarterRecipes } from '@/scripts/setup/load-recipes';

import { callAs } from '../support/emulators';
import { addUser, uniqueId } from '../support/people';
import { cameraPhoto } from '../support/pictures';
import { sampleRecipe } from '../support/recipes';

let admin;
beforeAll(async () => {
  admin = await addUser('admin');
});

const contents = collection('cookbook').doc(COOKBOOK_ID);
const listed = async () => (await read(contents)).recipeIds;
const save = (details) => callAs(admin, 'saveRecipe', sampleRecipe(details));
const stored = (id) => read(collection('recipes').doc(id));
const picturesOf = async (id) =>
  (await filesIn(studioFolder('recipes', id))).map(({ path }) => path);

async function addPicture(id) {
  const path = `${studioFolder('recipes', id)}/${uniqueId()}`;
  await storeFile(path, 'picture', await cameraPhoto(), { provisional: true });
  return path;
}

test('publishing lists a recipe once, and unpublishing takes it off the list', async () => {
  const id = uniqueId();
  const imageUrl = await addPicture(id);
  await save({ id, imageUrl });
  const first = await stored(id);
  await save({ id, imageUrl });
  expect(await stored(id)).toEqual({ ...first, blurhash: expect.stringMatching(/^.{28}$/) });
  expect((await listed()).filter((other) => other === id)).toEqual([id]);

  await save({ id, imageUrl, published: false });
  expect(await listed()).not.toContain(id);
});

test("a picture must have arrived, in the recipe's own folder", async () => {
  const id = uniqueId();
  for (const imageUrl of [`${studioFolder('recipes', id)}/unsent`, await addPicture(uniqueId())]) {
    await expect(save({ id, imageUrl })).rejects.toThrow('fileMissing');
  }
  expect(await stored(id)).toBeUndefined();
});

test('replacing the picture, and deleting the recipe, leave nothing behind', async () => {
  const id = uniqueId();
  await save({ id, imageUrl: await addPicture(id) });
  await addPicture(id);
  const imageUrl = await addPicture(id);
  await save({ id, imageUrl });
  expect(await picturesOf(id)).toEqual([imageUrl]);

  const mark = db.doc(`savedRecipes/ada_${id}`);
  await mark.set({ memberId: 'ada', recipeId: id });
  await callAs(admin, 'deleteRecipe', { id });
  await callAs(admin, 'deleteRecipe', { id });
  expect([await stored(id), await read(mark), await picturesOf(id)]).toEqual([
    undefined,
    undefined,
    [],
  ]);
  expect(await listed()).not.toContain(id);
});

test("a picture that a member's diary shows outlives its recipe", async () => {
  const id = uniqueId();
  const imageUrl = await addPicture(id);
  await save({ id, imageUrl });
  await db
    .doc(`meals/${uniqueId()}`)
    .set({ memberId: 'ada', recipe: { id, servings: 1, imageUrl } });
  await callAs(admin, 'deleteRecipe', { id });
  expect(await findFile(imageUrl)).toMatchObject({ reviewAt: null });
});

test('a full cookbook takes drafts, but no more published recipes', async () => {
  const id = uniqueId();
  const before = (await read(contents)) ?? { id: COOKBOOK_ID, recipeIds: [] };
  const recipeIds = Array.from({ length: MAX_PUBLISHED_RECIPES }, (_, index) => `full-${index}`);
  await contents.set({ ...before, recipeIds });
  await expect(save({ id })).rejects.toThrow('cookbookFull');
  await save({ id, published: false });
  await contents.set(before);
});

test("the starter cookbook loads with small cards, and a second run keeps the studio's edits", async () => {
  await loadStarterRecipes(new Date());
  const ids = Object.keys(STARTER_RECIPES);
  expect(await listed()).toEqual(expect.arrayContaining(ids));
  for (const recipe of await Promise.all(ids.map(stored))) {
    expect(recipeSchema.safeParse(recipe).error).toBeUndefined();
    expect((await findFile(recipe.imageUrl)).card.length).toBeLessThanOrEqual(MAX_CARD_BYTES);
  }

  const original = await stored(ids[0]);
  await save({ ...original, kcal: 111, published: false });
  await loadStarterRecipes(new Date());
  expect(await stored(original.id)).toMatchObject({ kcal: 111, published: false });
  expect(await listed()).not.toContain(original.id);
  await save(original);
});
