import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Gone } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import type { Recipe } from '@/domain/recipes/records';
import type { Live } from '@/services/live/live';

interface WithRecipeProps {
  live: Live<Recipe | null>;
  children: (recipe: Recipe) => ReactElement;
}

/** A whole screen about one recipe, or a plain one that says why there is none to show. */
export function WithRecipe({ live, children }: WithRecipeProps): ReactElement {
  const { t } = useTranslation('recipes');
  if (live.data) return children(live.data);
  return (
    <Screen title={t('recipe')}>
      <Loaded live={live} skeleton={[220, 60, 240]}>
        {() => <Gone />}
      </Loaded>
    </Screen>
  );
}
