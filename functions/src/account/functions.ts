import { onDocumentUpdated } from 'firebase-functions/firestore';

import { searchTokensFor } from '@/domain/input/search-tokens';
import { sortNameFor } from '@/domain/input/sort-name';
import { FUNCTIONS_REGION } from '@/domain/region';
import type { User } from '@/domain/user';

import { renameInSchedule } from '../booking/people';
import { collection, read } from '../core/store';

async function renameInSurveys({ id, name }: User): Promise<void> {
  const { docs } = await collection('surveyResponses').where('memberId', '==', id).get();
  await Promise.all(docs.map(({ ref }) => ref.update({ memberName: name })));
}

/** Users edit their name and phone straight in Firestore; this brings what derives from them along. */
export const refreshProfileCopies = onDocumentUpdated(
  { document: 'users/{userId}', region: FUNCTIONS_REGION, retry: true },
  async ({ data, params }) => {
    const changed = (field: string): boolean => data?.before.get(field) !== data?.after.get(field);
    if (!['name', 'phone', 'email'].some(changed)) return;

    // Events may arrive late or out of order, so the profile as it is now decides.
    const reference = collection('users').doc(params.userId);
    const user = await read(reference);
    if (!user) return;
    await reference.update({ searchTokens: searchTokensFor(user), sortName: sortNameFor(user) });
    if (changed('name')) await Promise.all([renameInSchedule(user), renameInSurveys(user)]);
  },
);
