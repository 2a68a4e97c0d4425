import { mdiArrowDown, mdiArrowUp, mdiClose } from '@mdi/js';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Row } from '@/components/patterns/rows';
import { useCramped } from '@/components/patterns/screen';
import { IconButton } from '@/components/primitives/icon-button';
import { Stepper } from '@/components/primitives/stepper';
import { Text } from '@/components/primitives/text';
import { MOST } from '@/domain/programs/limits';
import type { Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import { type EditItems, replaced, swappedWithNext } from './edits';
import { MovementRow } from '../../movements/movement-row';

/** The form clones its values on each change, so rows take plain numbers and can skip a render. */
interface ItemRowProps {
  movement: Movement;
  index: number;
  onEdit: EditItems;
}

export const AmountsRow = memo(function AmountsRow({
  movement,
  index,
  onEdit,
  ...amounts
}: ItemRowProps & { sets: number; reps: number }): ReactElement {
  const { t } = useTranslation('programs');
  const name = useFormat().content(movement.name);
  const cramped = useCramped();

  const stepper = (amount: 'sets' | 'reps', label: string): ReactElement => (
    <View className={`items-center gap-1 ${cramped ? 'flex-row justify-between' : 'flex-1'}`}>
      <Text variant="label" color="muted" className="shrink">
        {amounts[amount] < MOST[amount]
          ? label
          : `${label} · ${t('editor.atMost', { most: MOST[amount] })}`}
      </Text>
      <Stepper
        label={t('editor.amountOf', { amount: label, name })}
        value={amounts[amount]}
        min={1}
        max={MOST[amount]}
        onChange={(value) =>
          onEdit((items) =>
            replaced(items, index, { movementId: movement.id, ...amounts, [amount]: value }),
          )
        }
      />
    </View>
  );

  return (
    <View className="pb-3 pt-1">
      <MovementRow
        movement={movement}
        trailing={
          <View className="-mr-2">
            <IconButton
              plain
              icon={mdiClose}
              color="muted"
              label={t('editor.remove', { name })}
              onPress={() => onEdit((items) => replaced(items, index))}
            />
          </View>
        }
      />
      <View className={`gap-2 ${cramped ? '' : 'flex-row'}`}>
        {stepper('sets', t('fields.sets'))}
        {stepper('reps', t(movement.held ? 'fields.breaths' : 'fields.reps'))}
      </View>
    </View>
  );
});

export const OrderRow = memo(function OrderRow({
  movement,
  index,
  onEdit,
  isLast,
}: ItemRowProps & { isLast: boolean }): ReactElement {
  const { t } = useTranslation('programs');
  const name = useFormat().content(movement.name);
  return (
    <Row
      title={`${index + 1}. ${name}`}
      trailing={
        <>
          <IconButton
            icon={mdiArrowUp}
            label={t('editor.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onEdit((items) => swappedWithNext(items, index - 1))}
          />
          <IconButton
            icon={mdiArrowDown}
            label={t('editor.moveDown', { name })}
            disabled={isLast}
            onPress={() => onEdit((items) => swappedWithNext(items, index))}
          />
        </>
      }
    />
  );
});
