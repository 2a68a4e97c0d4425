import { mdiCog, mdiFileDocumentOutline, mdiFileSign } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import { displayPhone } from '@/domain/input/phone';
import { amountOwed } from '@/domain/studio/installment-status';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { combineLive } from '@/services/live/live';
import { useProfile } from '@/services/session/profile';

import { ActivePackages, EarlierPackages } from './packages';
import { type Membership, useMembership } from './use-membership';
import { UpcomingBookings } from '../booking/upcoming-bookings';
import { DocumentRow } from '../documents/document-row';
import { InstallmentRow } from '../payments/installment-row';

function Installments({ installments, packages }: Membership): ReactElement | null {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { data = [] } = installments;
  if (data.length === 0) return null;

  const owed = sumBy(data, amountOwed);
  const ofSeveral = new Set(data.map(({ packageId }) => packageId)).size > 1;
  const nameOf = (packageId: string): string | undefined =>
    ofSeveral ? packages.data?.find(({ id }) => id === packageId)?.name : undefined;
  const total = owed > 0 && (
    <Text variant="caption" color="muted">
      {t('membership.owed', { amount: format.money(owed) })}
    </Text>
  );
  return (
    <Section title={t('membership.installments')} trailing={total}>
      <RowGroup>
        {data.map((installment) => (
          <InstallmentRow
            key={installment.id}
            installment={installment}
            packageName={nameOf(installment.packageId)}
          />
        ))}
      </RowGroup>
      <ShowMore pages={installments} />
    </Section>
  );
}

function Documents({ documents }: Membership): ReactElement {
  const { t } = useTranslation('account');
  const { data = [] } = documents;
  return (
    <Section title={t('documents.title')}>
      <RowGroup>
        {data.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {data.length === 0 && (
          <Row
            icon={mdiFileDocumentOutline}
            tone="muted"
            title={t('documents.none')}
            subtitle={t('documents.noneHint')}
          />
        )}
      </RowGroup>
      <ShowMore pages={documents} />
    </Section>
  );
}

function Details(): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const { name, email, phone, birthDate, createdAt } = useProfile();
  const details = [
    ['name', name],
    ['email', email],
    ['phone', displayPhone(phone)],
    ['birthDate', birthDate && format.date(birthDate, 'long')],
    ['memberSince', format.date(studioDate(createdAt), 'long')],
  ] as const;
  return (
    <Section title={t('details.title')}>
      <RowGroup>
        {details.map(([field, value]) =>
          value ? <Row key={field} title={value} subtitle={t(`details.${field}`)} /> : null,
        )}
      </RowGroup>
    </Section>
  );
}

export function MembershipScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { navigate } = useNavigation();
  const { id, registrationComplete } = useProfile();
  const membership = useMembership(id);

  return (
    <Screen
      title={t('common:tabs.Membership')}
      actions={
        <IconButton
          icon={mdiCog}
          label={t('common:tabs.Settings')}
          onPress={() => navigate('Settings')}
        />
      }
    >
      {!registrationComplete && (
        <Notice
          tone="amber"
          icon={mdiFileSign}
          message={t('membership.unsigned')}
          action={{
            label: t('membership.signNow'),
            onPress: () => navigate('Tabs', { screen: 'Registration' }),
          }}
        />
      )}
      <Loaded live={combineLive(membership)} skeleton={[126, 190, 140]}>
        {() => (
          <>
            <ActivePackages {...membership} />
            <Installments {...membership} />
            <Documents {...membership} />
            <UpcomingBookings />
            <EarlierPackages {...membership} />
            <Details />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
