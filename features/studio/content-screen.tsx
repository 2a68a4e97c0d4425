import {
  mdiBullhorn,
  mdiFileSign,
  mdiMeditation,
  mdiPlayCircle,
  mdiPoll,
  mdiSilverwareForkKnife,
  mdiStorefront,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Freshness } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { STUDIO_INFO_ID } from '@/domain/studio/records';
import { useCollection, useRecord } from '@/services/live/use-live';

import { LibraryCard } from './library-card';

/** Its reads only decorate it, so it opens at once and works without them. */
export function ContentScreen(): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const { navigate } = useNavigation();
  const info = useRecord('studioInfo', STUDIO_INFO_ID);
  const [recipe] = useCollection('recipes', { orderBy: ['imageUrl', 'desc'], limit: 1 }).data ?? [];
  const movements = useCollection('movements', { where: [['archived', '==', false]], limit: 2 });

  return (
    <Screen title={t('common:tabs.Content')} subtitle={t('content.subtitle')}>
      <Freshness live={info} />
      <LibraryCard
        wide
        title={t('content.recipes.title')}
        hint={t('content.recipes.hint')}
        path={recipe?.imageUrl}
        icon={mdiSilverwareForkKnife}
        tone="clay"
        onPress={() => navigate('ManageRecipes')}
      />
      <View className="flex-row gap-3">
        <LibraryCard
          title={t('content.programs.title')}
          hint={t('content.programs.hint')}
          path={movements.data?.[1]?.thumbnailUrl}
          icon={mdiMeditation}
          tone="brand"
          onPress={() => navigate('ManagePrograms')}
        />
        <LibraryCard
          title={t('content.movements.title')}
          hint={t('content.movements.hint')}
          path={movements.data?.[0]?.thumbnailUrl}
          icon={mdiPlayCircle}
          tone="water"
          onPress={() => navigate('ManageMovements')}
        />
      </View>
      <RowGroup caption={t('content.news')}>
        <Row
          icon={mdiBullhorn}
          tone="amber"
          title={t('content.announcements.title')}
          subtitle={t('content.announcements.hint')}
          onPress={() => navigate('ManageAnnouncements')}
        />
        <Row
          icon={mdiPoll}
          tone="water"
          title={t('content.surveys.title')}
          subtitle={t('content.surveys.hint')}
          onPress={() => navigate('ManageSurveys')}
        />
      </RowGroup>
      <RowGroup caption={t('content.studio')}>
        <Row
          icon={mdiStorefront}
          title={t('details.title')}
          subtitle={info.data?.name ?? t('setUp.details.hint')}
          onPress={() => navigate('StudioDetails')}
        />
        <Row
          icon={mdiFileSign}
          tone="clay"
          title={t('content.forms.title')}
          subtitle={t('content.forms.hint')}
          onPress={() => navigate('FormTemplates')}
        />
      </RowGroup>
    </Screen>
  );
}
