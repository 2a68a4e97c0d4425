import { mdiCalendarCheck, mdiHistory, mdiPlus, mdiTicketConfirmation } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import difference from 'lodash/difference';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, RowGroup } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import type { Package } from '@/domain/booking/records';
import { activePackages } from '@/domain/booking/sessions';
import type { User } from '@/domain/user';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

import { PackageCard } from '../membership/package-card';

const EARLIER_SHOWN = 2;

interface MemberPackagesProps {
  member: User;
  /** The last to end comes first. */
  packages: Package[];
}

export function MemberPackages({ member, packages }: MemberPackagesProps): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { navigate } = useNavigation();
  const format = useFormat();
  const [showAll, setShowAll] = useState(false);
  const active = activePackages(packages, useStudioToday()).reverse();
  const earlier = difference(packages, active);
  const memberId = member.id;

  return (
    <>
      {active.map((sold) => (
        <PackageCard key={sold.id} sold={sold}>
          <Button
            compact
            variant="outline"
            label={t('package.manage')}
            spokenLabel={`${t('package.manage')}: ${sold.name}`}
            onPress={() => navigate('Package', { packageId: sold.id })}
          />
        </PackageCard>
      ))}
      {active.length === 0 && (
        <RowGroup>
          <Row
            icon={mdiTicketConfirmation}
            tone="muted"
            title={t('package.none')}
            subtitle={t('package.noneHint')}
          />
        </RowGroup>
      )}
      {member.role === 'member' && (
        <Button
          icon={mdiPlus}
          label={t('sale.title')}
          onPress={() => navigate('SellPackage', { memberId })}
        />
      )}
      <RowGroup>
        <Row
          icon={mdiCalendarCheck}
          title={t('person.bookings')}
          subtitle={t('person.bookingsHint')}
          onPress={() => navigate('MemberBookings', { memberId })}
        />
        <Row
          icon={mdiHistory}
          title={t('person.history')}
          subtitle={t('person.historyHint')}
          onPress={() => navigate('MemberSessions', { memberId })}
        />
      </RowGroup>
      {earlier.length > 0 && (
        <RowGroup caption={t('package.earlier')}>
          {(showAll ? earlier : earlier.slice(0, EARLIER_SHOWN)).map(({ id, name, endDate }) => (
            <Row
              key={id}
              title={name}
              subtitle={t('package.ended', { date: format.date(endDate, 'long') })}
              onPress={() => navigate('Package', { packageId: id })}
            />
          ))}
          {!showAll && earlier.length > EARLIER_SHOWN && (
            <Button variant="link" label={t('common:showMore')} onPress={() => setShowAll(true)} />
          )}
        </RowGroup>
      )}
    </>
  );
}
