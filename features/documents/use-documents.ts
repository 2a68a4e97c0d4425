import type { MemberDocument } from '@/domain/account/records';
import { type Pages, usePages } from '@/services/live/use-pages';

/** Newest first. */
export function useDocuments(
  memberId: string,
  kinds: readonly MemberDocument['kind'][],
): Pages<MemberDocument> {
  return usePages('documents', {
    where: [
      ['memberId', '==', memberId],
      ['kind', 'in', kinds],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 10,
  });
}
