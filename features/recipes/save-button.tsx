import { mdiHeart, mdiHeartOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { useAction } from '@/components/use-action';
import type { Recipe } from '@/domain/recipes/records';
import { useFormat } from '@/localization/use-format';
import { useProfile } from '@/services/session/profile';

import { setRecipeSaved } from './use-saved-recipes';

interface SaveButtonProps {
  recipe: Recipe;
  saved: boolean;
  /** A smaller disc, with the same area to tap. */
  small?: boolean;
}

export function SaveButton({ recipe, saved, small }: SaveButtonProps): ReactElement {
  const { t } = useTranslation('recipes');
  const format = useFormat();
  const memberId = useProfile().id;
  const toggle = useAction(() => setRecipeSaved(memberId, recipe.id, !saved));
  return (
    <Touchable
      role="checkbox"
      aria-checked={saved}
      label={t('save', { title: format.content(recipe.title) })}
      onPress={() => toggle.run()}
      className="h-11 w-11 items-center justify-center"
    >
      <View
        className={`items-center justify-center rounded-full bg-card ${small ? 'h-8 w-8' : 'h-11 w-11 border border-line'}`}
      >
        <Icon icon={saved ? mdiHeart : mdiHeartOutline} size={small ? 19 : 22} color="clay" />
      </View>
    </Touchable>
  );
}
