import { mdiClockOutline, mdiLogout } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RefusedWrites } from '@/components/outbox/refused-writes';
import { confirm } from '@/components/overlays/dialog';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { Text } from '@/components/primitives/text';
import { useAction } from '@/components/use-action';
import { useRecord } from '@/services/live/use-live';
import { useOutbox } from '@/services/outbox/outbox';
import { useProfile } from '@/services/session/profile';
import { signOut } from '@/services/session/session';

import { AppearanceRows } from './appearance-rows';
import { DataRows } from './data-rows';
import { NotificationRows } from './notification-rows';
import { ProfileCard } from './profile-card';

function TeachingRows(): ReactElement | null {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { id, role } = useProfile();
  const instructor = useRecord('instructors', role === 'member' ? null : id).data;
  if (!instructor?.active) return null;
  return (
    <RowGroup caption={t('settings.teaching')}>
      <Row
        icon={mdiClockOutline}
        title={t('settings.workingHours')}
        subtitle={t('settings.workingHoursHint')}
        onPress={() => navigation.navigate('WorkingHours', { instructorId: id })}
      />
    </RowGroup>
  );
}

function SignOutButton(): ReactElement {
  const { t } = useTranslation('account');
  const leave = useAction(async () => {
    const allSent = useOutbox.getState().items.length === 0;
    const question = {
      title: t('settings.unsentTitle'),
      message: t('settings.unsentMessage'),
      confirmLabel: t('settings.signOut'),
    };
    if (allSent || (await confirm(question))) await signOut();
  });
  return (
    <Button
      variant="outline"
      icon={mdiLogout}
      label={t('settings.signOut')}
      onPress={leave.run}
      className="mt-2"
    />
  );
}

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  return (
    <Screen title={t('common:tabs.Settings')}>
      <RefusedWrites />
      <ProfileCard />
      <TeachingRows />
      <NotificationRows />
      <AppearanceRows />
      <DataRows />
      <SignOutButton />
      <Text variant="caption" color="muted" className="text-center">
        {t('settings.version', { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
