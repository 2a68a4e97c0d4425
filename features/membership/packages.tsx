import { mdiTicketConfirmationOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sortBy from 'lodash/sortBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { Card } from '@/components/primitives/card';
import type { Package } from '@/domain/booking/records';
import { activePackages, sessionsLeftIn } from '@/domain/booking/sessions';
import { useStudioToday } from '@/services/clock';

import { PackageCard } from './package-card';
import type { Membership } from './use-membership';
import { StudioContact } from '../booking/studio-contact';

function PackageCards({ packages }: { packages: Package[] }): ReactElement[] {
  const { navigate } = useNavigation();
  return packages.map((sold) => (
    <PackageCard key={sold.id} sold={sold} onHistory={() => navigate('SessionHistory')} />
  ));
}

export function ActivePackages({ packages: { data = [] } }: Membership): ReactElement {
  const { t } = useTranslation('account');
  const active = activePackages(data, useStudioToday());
  if (active.length === 0) {
    return (
      <Card flush className="px-4 pb-4">
        <EmptyState
          icon={mdiTicketConfirmationOutline}
          title={t('membership.noPackage')}
          hint={t('membership.noPackageHint')}
        />
        <StudioContact />
      </Card>
    );
  }
  const isUsedUp = (sold: Package): boolean => sessionsLeftIn(sold) === 0;
  return <PackageCards packages={sortBy(active, [isUsedUp, 'endDate'])} />;
}

export function EarlierPackages({ packages }: Membership): ReactElement {
  const { t } = useTranslation('account');
  const today = useStudioToday();
  const expired = packages.data?.filter(({ endDate }) => endDate < today) ?? [];
  return (
    <>
      {expired.length > 0 && (
        <Section title={t('membership.earlier')}>
          <PackageCards packages={expired} />
        </Section>
      )}
      <ShowMore pages={packages} label={t('membership.morePackages')} />
    </>
  );
}
