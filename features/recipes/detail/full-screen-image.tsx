import { mdiClose } from '@mdi/js';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/overlays/overlay';
import { useSwipeDownToDismiss } from '@/components/overlays/use-swipe-down-to-dismiss';
import { IconButton } from '@/components/primitives/icon-button';
import { GAP } from '@/constants/tokens';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';

import { RecipePicture } from '../recipe-picture';

interface FullScreenImageProps {
  recipe: Recipe;
  onClose: () => void;
}

export function FullScreenImage({ recipe, onClose }: FullScreenImageProps): ReactElement {
  const { t } = useTranslation();
  const title = useFormat().content(recipe.title);
  const insets = useSafeAreaInsets();
  const { responderProps, translateY } = useSwipeDownToDismiss(onClose);

  return (
    <Overlay place="center" onDismiss={onClose} onClose={onClose}>
      {/* The background is dark in both themes. */}
      <StatusBar style="light" />
      <View
        {...responderProps}
        role="dialog"
        aria-modal
        aria-label={title}
        className="flex-1 bg-lightbox web:touch-pinch-zoom"
      >
        <Animated.View style={{ flex: 1, pointerEvents: 'none', transform: [{ translateY }] }}>
          <RecipePicture
            recipe={recipe}
            size="full"
            fit="contain"
            label={title}
            className="flex-1"
          />
        </Animated.View>
        <View className="absolute right-5" style={{ top: insets.top + GAP }}>
          <IconButton icon={mdiClose} label={t('close')} onPress={onClose} />
        </View>
      </View>
    </Overlay>
  );
}
