import { mdiTicketConfirmation } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/patterns/empty-state';
import { Hero } from '@/components/patterns/hero';
import { Loaded } from '@/components/patterns/loaded';
import { ShowMore } from '@/components/patterns/show-more';
import { Text } from '@/components/primitives/text';
import type { Package } from '@/domain/booking/records';
import { sessionsLeft } from '@/domain/booking/sessions';
import { useStudioToday } from '@/services/clock';
import { usePages } from '@/services/live/use-pages';

import { useActivePackages } from '../use-bookings';
import { PackageHistory } from './package-history';

const EXPIRED_PER_PAGE = 2;

/** Answers "why 7?": the count, the packages behind it, and their history. */
export function SessionLedger({
  memberId,
  actionFor,
}: {
  memberId: string;
  actionFor?: (sold: Package) => ReactNode;
}): ReactElement {
  const { t } = useTranslation('booking');
  const today = useStudioToday();
  const active = useActivePackages(memberId);
  const expired = usePages('packages', {
    where: [
      ['memberId', '==', memberId],
      ['endDate', '<', today],
    ],
    orderBy: ['endDate', 'desc'],
    limit: EXPIRED_PER_PAGE,
  });
  const packages = [...(active.data ?? []), ...(expired.data ?? [])];

  return (
    <Loaded live={active} skeleton={[130, 240]}>
      {() =>
        packages.length === 0 && expired.data ? (
          <EmptyState
            icon={mdiTicketConfirmation}
            title={t('history.empty')}
            hint={t('history.emptyHint')}
          />
        ) : (
          <>
            <Hero>
              <View className="gap-1">
                <Text variant="title" color="on-hero">
                  {t('sessionsLeft', { count: sessionsLeft(packages, today) })}
                </Text>
                <Text color="on-hero">{t('history.rule')}</Text>
              </View>
            </Hero>
            {packages.map((sold) => (
              <PackageHistory key={sold.id} sold={sold}>
                {actionFor?.(sold)}
              </PackageHistory>
            ))}
            <ShowMore pages={expired} />
          </>
        )
      }
    </Loaded>
  );
}
