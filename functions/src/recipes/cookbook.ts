import type { Transaction } from 'firebase-admin/firestore';
import union from 'lodash/union';
import without from 'lodash/without';

import { COOKBOOK_ID, MAX_PUBLISHED_RECIPES } from '@/domain/recipes/records';
import { Refusal } from '@/domain/refusal';

import { collection, read } from '../core/store';

/** Keeps the list of published recipes in step. It reads, so call it before any other write. */
export async function setListed(
  transaction: Transaction,
  ids: string[],
  listed: boolean,
): Promise<void> {
  const reference = collection('cookbook').doc(COOKBOOK_ID);
  const before = (await read(reference, transaction))?.recipeIds ?? [];
  const recipeIds = listed ? union(before, ids) : without(before, ...ids);
  if (recipeIds.length > MAX_PUBLISHED_RECIPES) {
    throw new Refusal('cookbookFull', { limit: MAX_PUBLISHED_RECIPES });
  }
  transaction.set(reference, { id: COOKBOOK_ID, recipeIds });
}
