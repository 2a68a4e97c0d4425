import { mdiCheck } from '@mdi/js';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnsentBadge } from '@/components/outbox/unsent-badge';
import { Page } from '@/components/patterns/page';
import { ScrollArea } from '@/components/patterns/scroll-area';
import { Button } from '@/components/primitives/button';
import { Card } from '@/components/primitives/card';
import { Icon } from '@/components/primitives/icon';
import { ProgressRing } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { firstName } from '@/domain/input/text';
import { minutesOf } from '@/domain/programs/progress';
import type { WorkoutLog } from '@/domain/programs/records';
import { useProfile } from '@/services/session/profile';

import { ThisWeekCard } from './this-week-card';
import { useWorkoutTitle } from './use-workout-title';

function Figure({ value, caption }: { value: string; caption: string }): ReactElement {
  return (
    <Card accessible className="flex-1 items-center">
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" color="muted">
        {caption}
      </Text>
    </Card>
  );
}

export function Summary({ log }: { log: WorkoutLog }): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const navigation = useNavigation();
  const titleOf = useWorkoutTitle();
  const name = firstName(useProfile().name);
  const openProgress = (): void => navigation.dispatch(StackActions.replace('Progress'));
  return (
    <Page>
      <View className="flex-1">
        <ScrollArea>
          <View className="grow items-center justify-center gap-1 py-6">
            <ProgressRing size={128} thickness={12} value={log.completedSets} total={log.totalSets}>
              <Icon icon={mdiCheck} size={56} color="brand" />
            </ProgressRing>
            <Text variant="label" color="brand" className="pt-4">
              {t('summary.title')}
            </Text>
            <Text variant="title" role="heading" className="text-center">
              {t('summary.praise', { name })}
            </Text>
            <Text color="muted" className="text-center">
              {titleOf(log)}
            </Text>
            <UnsentBadge collection="workoutLogs" ids={[log.id]} className="mt-1" />
          </View>
          <View className="flex-row gap-3">
            <Figure value={String(minutesOf(log))} caption={t('progress.minutes')} />
            <Figure value={`${log.completedSets}/${log.totalSets}`} caption={t('fields.sets')} />
          </View>
          <ThisWeekCard onPress={openProgress} />
        </ScrollArea>
      </View>
      <View className="flex-row flex-wrap gap-2.5 px-5 pb-4 pt-2">
        <Button
          variant="soft"
          label={t('summary.progress')}
          onPress={openProgress}
          className="grow"
        />
        <Button label={t('common:done')} onPress={navigation.goBack} className="grow" />
      </View>
    </Page>
  );
}
