import { mdiArrowLeft } from '@mdi/js';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, type ReactNode, use } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Page } from './page';
import { ScreenScrollArea } from './screen-scroll-area';
import { IconButton } from '../primitives/icon-button';
import { Text } from '../primitives/text';

export interface ScreenProps {
  /** Text, or a heading of the screen's own making. */
  title: string | ReactElement;
  subtitle?: string;
  /** Round buttons or a badge, at the end of the title's row. */
  actions?: ReactNode;
  /** Stays in view under the title: segments, a search field, filters. */
  pinned?: ReactNode;
  /** Stays in view at the bottom: the main button. */
  footer?: ReactNode;
  /** False where the children are a list that scrolls by itself, and sets its own gutter. */
  scroll?: boolean;
}

/** Whether the text is large for the width: a 320-point phone, or a raised text size. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < 360;
}

/** A tab gets a large title; any other screen gets a Back button and a smaller one. */
export function Screen({
  title,
  subtitle,
  actions,
  pinned,
  footer,
  scroll = true,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  return (
    <Page aboveTabBar={isTab}>
      <View className="gap-3 px-5 pb-3 pt-4">
        <View className="min-h-11 flex-row items-center gap-3">
          {!isTab && (
            <IconButton icon={mdiArrowLeft} label={t('back')} onPress={navigation.goBack} />
          )}
          <View className="flex-1">
            {typeof title === 'string' ? (
              <Text variant={isTab ? 'title' : 'figure'} role="heading" numberOfLines={2}>
                {title}
              </Text>
            ) : (
              title
            )}
            {subtitle ? <Text color="muted">{subtitle}</Text> : null}
          </View>
          {actions && <View className="flex-row items-center gap-2">{actions}</View>}
        </View>
        {pinned}
      </View>
      <View className="flex-1">
        {scroll ? <ScreenScrollArea>{children}</ScreenScrollArea> : children}
      </View>
      {footer && <View className="gap-3 px-5 pb-4 pt-2">{footer}</View>}
    </Page>
  );
}
