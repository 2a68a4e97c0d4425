import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { TabParams } from '@/services/navigation';

import { tabRoutes } from './tab-routes';

/** Tabs share the spare width rather than the whole, so "Membership" fits a 320-point phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-line bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const selected = index === state.index;
        const color = selected ? 'brand' : 'muted';
        const handlePress = (): void => {
          if (Platform.OS !== 'web') void selectionAsync();
          // `useScrollToTop` listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name, route.params);
        };
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={t(`tabs.${name}`)}
            aria-selected={selected}
            onPress={handlePress}
            className={`min-h-[60px] min-w-12 grow items-center justify-center gap-0.5 ${state.routes.length < 5 ? 'basis-0' : ''}`}
          >
            <Icon icon={tabRoutes[name].icon} size={26} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
              {t(`tabs.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
