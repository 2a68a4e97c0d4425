import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCramped } from '@/components/patterns/screen';
import { Badge, type BadgeProps } from '@/components/primitives/badge';
import { TouchableCard } from '@/components/primitives/card';
import { Text } from '@/components/primitives/text';
import type { ClassFacts, ClassType } from '@/domain/booking/records';
import { studioTime } from '@/domain/time/studio-time';

import { useClassWords } from './use-class-words';

const TYPE_BARS: Record<ClassType, string> = {
  reformer: 'bg-brand',
  pilates: 'bg-clay',
  yoga: 'bg-water',
  other: 'bg-amber',
};

interface AgendaCardProps {
  facts: ClassFacts & { startsAt: Date };
  badges: BadgeProps[];
  onPress: () => void;
}

/** One class in a list: its time, type, instructor and status. */
export function AgendaCard({ facts, badges, onPress }: AgendaCardProps): ReactElement {
  const { t } = useTranslation(['booking', 'common']);
  const cramped = useCramped();
  const title = useClassWords().title(facts);
  const time = studioTime(facts.startsAt);
  const about = `${t(`types.${facts.type}`)} · ${facts.instructorName}`;
  const status = (
    <View className={cramped ? 'mt-1.5 flex-row flex-wrap gap-1' : 'items-end gap-1'}>
      {badges.map((badge) => (
        <Badge key={badge.label} {...badge} />
      ))}
    </View>
  );
  return (
    <TouchableCard
      flush
      label={[time, title, about, ...badges.map(({ label }) => label)].join(', ')}
      onPress={onPress}
      className="flex-row items-center gap-3 px-4 py-3.5"
    >
      <View className="min-w-12">
        <Text variant="strong">{time}</Text>
        <Text variant="caption" color="muted">
          {t('common:minutes', { count: facts.durationMin })}
        </Text>
      </View>
      <View className={`w-1 self-stretch rounded-full ${TYPE_BARS[facts.type]}`} />
      <View className="flex-1">
        <Text variant="strong">{title}</Text>
        <Text variant="caption" color="muted">
          {about}
        </Text>
        {cramped && status}
      </View>
      {!cramped && status}
    </TouchableCard>
  );
}
