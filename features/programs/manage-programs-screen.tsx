import { mdiClipboardListOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { Button } from '@/components/primitives/button';

import { StudioPrograms } from './studio-programs';
import { useCatalogue } from './use-catalogue';

export function ManageProgramsScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const { navigate } = useNavigation();
  return (
    <Screen
      title={t('list.studio')}
      footer={
        <Button label={t('editor.new')} icon={mdiPlus} onPress={() => navigate('ProgramEditor')} />
      }
    >
      <Loaded live={useCatalogue()} skeleton={[44, 200, 200]}>
        {(catalogue) =>
          catalogue.studio.length > 0 ? (
            <StudioPrograms {...catalogue} />
          ) : (
            <EmptyState
              icon={mdiClipboardListOutline}
              title={t('list.noStudio')}
              hint={t('list.noStudioAdminHint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
