import { mdiClose } from '@mdi/js';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { GUTTER } from '@/constants/tokens';

import { confirmDiscard } from './dialog';
import { Overlay } from './overlay';
import { useSwipeDownToDismiss } from './use-swipe-down-to-dismiss';
import { CrashBoundary } from '../patterns/crash-boundary';
import { ScrollArea } from '../patterns/scroll-area';
import { IconButton } from '../primitives/icon-button';
import { SlideInView } from '../primitives/slide-in-view';
import { Text } from '../primitives/text';

export interface SheetProps {
  title: string;
  onClose: () => void;
  /** Stays in view below the scrolling part. */
  footer?: ReactNode;
  /** Whether closing would lose edits, and so has to ask first. */
  dirty?: boolean;
}

/**
 * Open for as long as it is rendered. Its children are drawn at the app's root, so they see the
 * profile and the navigator, but no context of the screen's own, such as its route.
 */
export function Sheet({
  title,
  onClose,
  footer,
  dirty,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const dismiss = async (): Promise<void> => {
    if (!dirty || (await confirmDiscard())) onClose();
  };
  const { responderProps, translateY } = useSwipeDownToDismiss(dismiss);

  return (
    <Overlay place="flex-end" onDismiss={dismiss} onClose={onClose}>
      <SlideInView distance={80} style={{ flexShrink: 1, marginTop: insets.top + GUTTER }}>
        <Animated.View style={{ flexShrink: 1, transform: [{ translateY }] }}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="-mx-px shrink rounded-t-sheet border border-b-0 border-line bg-page"
            style={{ paddingBottom: Math.max(insets.bottom, GUTTER) }}
          >
            <View {...responderProps} className="web:touch-none web:select-none">
              <View className="mt-2 h-1 w-9 self-center rounded-full bg-muted opacity-40" />
              <View className="flex-row items-center gap-3 px-5 pb-2 pt-1">
                <Text variant="figure" role="heading" numberOfLines={2} className="flex-1">
                  {title}
                </Text>
                <IconButton icon={mdiClose} label={t('close')} onPress={dismiss} />
              </View>
            </View>
            <CrashBoundary>
              <ScrollArea>{children}</ScrollArea>
              {footer && <View className="gap-3 px-5 pt-1">{footer}</View>}
            </CrashBoundary>
          </View>
        </Animated.View>
      </SlideInView>
    </Overlay>
  );
}
