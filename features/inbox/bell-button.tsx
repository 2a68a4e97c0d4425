import { mdiBellOutline } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/primitives/icon-button';

import { useHasUnread } from './use-inbox';

export function BellButton(): ReactElement {
  const { t } = useTranslation('inbox');
  const navigation = useNavigation();
  const unread = useHasUnread();
  return (
    <IconButton
      icon={mdiBellOutline}
      label={t(unread ? 'bellUnread' : 'bell')}
      marked={unread}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
