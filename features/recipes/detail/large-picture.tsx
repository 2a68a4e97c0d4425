import { mdiClose } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from '@/components/overlays/overlay';
import { IconButton } from '@/components/primitives/icon-button';
import { Touchable } from '@/components/primitives/touchable';
import { GAP } from '@/constants/tokens';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';

import { RecipePicture } from '../recipe-picture';

/** The picture at the head of a recipe. A tap shows all of it, on the whole screen. */
export function LargePicture({ recipe, height }: { recipe: Recipe; height: number }): ReactElement {
  const { t } = useTranslation(['recipes', 'common']);
  const title = useFormat().content(recipe.title);
  const insets = useSafeAreaInsets();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);

  const picture = <RecipePicture recipe={recipe} size="full" style={{ height }} />;
  if (!recipe.imageUrl) return picture;
  return (
    <>
      <Touchable label={t('enlarge')} onPress={() => setOpen(true)}>
        {picture}
      </Touchable>
      {open && (
        <Overlay place="center" onDismiss={close} onClose={close}>
          <View role="dialog" aria-modal aria-label={title} className="flex-1 bg-lightbox">
            <RecipePicture
              recipe={recipe}
              size="full"
              fit="contain"
              label={title}
              className="flex-1"
            />
            <View className="absolute right-5" style={{ top: insets.top + GAP }}>
              <IconButton icon={mdiClose} label={t('common:close')} onPress={close} />
            </View>
          </View>
        </Overlay>
      )}
    </>
  );
}
