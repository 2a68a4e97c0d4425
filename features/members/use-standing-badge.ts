import { useTranslation } from 'react-i18next';

import type { BadgeProps } from '@/components/primitives/badge';
import { type Audience, audienceOf, type User } from '@/domain/user';

/** What sets someone apart from an ordinary member, if anything does. */
export function useStandingBadge(): (person: User) => BadgeProps | undefined {
  const { t } = useTranslation(['studio', 'common']);
  const badges: Partial<Record<Audience, BadgeProps>> = {
    unregistered: { label: t('people.unsigned'), tone: 'amber' },
    instructor: { label: t('common:roles.instructor'), tone: 'water' },
    admin: { label: t('common:roles.admin'), tone: 'brand' },
  };
  return (person) => badges[audienceOf(person)];
}
