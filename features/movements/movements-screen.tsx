import { mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';
import { useProfile } from '@/services/session/profile';

import { MovementBrowser } from './movement-browser';
import { MovementRow } from './movement-row';
import { useMovements } from './use-movements';

export function MovementsScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const navigation = useNavigation();
  const isAdmin = useProfile().role === 'admin';
  return (
    <Screen
      title={t('library.title')}
      footer={
        isAdmin && (
          <Button
            label={t('library.new')}
            icon={mdiPlus}
            onPress={() => navigation.navigate('MovementEditor')}
          />
        )
      }
    >
      <Loaded live={useMovements()} skeleton={[52, 44, 400]}>
        {(movements) => (
          <MovementBrowser
            movements={movements}
            withArchived={isAdmin}
            renderRow={(movement) => (
              <MovementRow
                key={movement.id}
                movement={movement}
                badge={
                  movement.archived ? { label: t('archive.archived'), tone: 'muted' } : undefined
                }
                onPress={() => navigation.navigate('Movement', { movementId: movement.id })}
              />
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
