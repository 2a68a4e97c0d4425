import xor from 'lodash/xor';
import type { ReactElement } from 'react';

import { RowGroup } from '@/components/patterns/rows';
import { CheckRow } from '@/components/primitives/check-row';
import { Text } from '@/components/primitives/text';
import type { Language } from '@/domain/localized';
import { ingredientsFor } from '@/domain/recipes/ingredients';

import { type Cookable, usePreparation } from '../use-preparation';

export function IngredientList(props: { recipe: Cookable; language: Language }): ReactElement {
  const { servings, ticked, change } = usePreparation(props.recipe);
  return (
    <RowGroup>
      {ingredientsFor(props.recipe, servings, props.language).map((line, index) =>
        line.isHeading ? (
          <Text key={index} variant="label" color="muted" role="heading" className="pb-2 pt-3.5">
            {line.text}
          </Text>
        ) : (
          <CheckRow
            key={index}
            mark="round"
            label={line.text}
            checked={ticked.includes(index)}
            onChange={() => change({ ticked: xor(ticked, [index]) })}
          >
            <Text>
              {line.parts.map(({ text, isAmount }, position) => (
                <Text
                  key={position}
                  variant={isAmount ? 'strong' : 'body'}
                  color={ticked.includes(index) ? 'muted' : 'ink'}
                >
                  {text}
                </Text>
              ))}
            </Text>
          </CheckRow>
        ),
      )}
    </RowGroup>
  );
}
