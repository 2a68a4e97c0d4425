import { mdiLightbulbOnOutline, mdiPencil } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Screen } from '@/components/patterns/screen';
import { Section } from '@/components/patterns/section';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import type { Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';
import { useParams } from '@/services/navigation';
import { useProfile } from '@/services/session/profile';

import { ArchiveButton } from './archive-button';
import { MovementVideo } from './movement-video';
import { useMovements } from './use-movements';

function Guide({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation('programs');
  const format = useFormat();
  return (
    <>
      <MovementVideo key={movement.videoUrl} movement={movement} controls="full" />
      <Notice tone="brand" icon={mdiLightbulbOnOutline} message={format.content(movement.cue)} />
      <Section title={t('library.howTo')}>
        <Text>{format.content(movement.description)}</Text>
      </Section>
      <RowGroup>
        <Row title={t('fields.targetArea')} value={t(`areas.${movement.targetArea}`)} />
        <Row title={t('fields.discipline')} value={t(`disciplines.${movement.discipline}`)} />
        <Row
          title={t('fields.countedIn')}
          value={t(movement.held ? 'fields.breaths' : 'fields.reps')}
        />
      </RowGroup>
    </>
  );
}

export function MovementScreen(): ReactElement {
  const { t } = useTranslation('programs');
  const format = useFormat();
  const navigation = useNavigation();
  const { movementId } = useParams<'Movement'>();
  const movements = useMovements();
  const movement = movements.data?.[movementId];
  const editable = useProfile().role === 'admin' && movement;
  return (
    <Screen
      title={movement ? format.content(movement.name) : t('library.title')}
      subtitle={editable && editable.archived ? t('archive.archived') : undefined}
      actions={
        editable && (
          <IconButton
            icon={mdiPencil}
            label={t('library.edit')}
            onPress={() => navigation.navigate('MovementEditor', { movementId })}
          />
        )
      }
      footer={editable && <ArchiveButton collection="movements" record={editable} />}
    >
      <Loaded live={movements} skeleton={[200, 44, 160]}>
        {() => (movement ? <Guide movement={movement} /> : <Gone />)}
      </Loaded>
    </Screen>
  );
}
