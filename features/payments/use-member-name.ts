import { useTranslation } from 'react-i18next';

import { displayName } from '@/domain/studio/people';
import { useRecord } from '@/services/live/use-live';

/** Packages and installments hold no name, and outlive their member's account. */
export function useMemberName(memberId: string | undefined): string {
  const { t } = useTranslation(['studio', 'common']);
  const member = useRecord('users', memberId).data;
  if (member) return displayName(member);
  return t(memberId && member === null ? 'person.deleted' : 'common:roles.member');
}
