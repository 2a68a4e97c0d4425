import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCramped } from '@/components/patterns/screen';
import { Avatar } from '@/components/primitives/avatar';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { firstName } from '@/domain/input/text';
import { localDate } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useNow } from '@/services/clock';
import { useProfile } from '@/services/session/profile';

function partOfDay(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour < 5 || hour >= 18) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting(): ReactElement {
  const { t } = useTranslation(['home', 'common']);
  const { navigate } = useNavigation();
  const { name } = useProfile();
  const format = useFormat();
  const now = useNow();
  const cramped = useCramped();
  return (
    <View className="flex-row items-center gap-2.5">
      <Touchable label={t('common:tabs.Settings')} onPress={() => navigate('Settings')}>
        <Avatar name={name} size={48} tone="brand" />
      </Touchable>
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {format.date(localDate(now), 'weekdayDayMonth')}
        </Text>
        <Text variant={cramped ? 'heading' : 'figure'} role="heading" numberOfLines={2}>
          {t(partOfDay(now.getHours()), { name: firstName(name) })}
        </Text>
      </View>
    </View>
  );
}
