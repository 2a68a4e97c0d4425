import { mdiCheckCircle, mdiPlusCircleOutline } from '@mdi/js';
import xorBy from 'lodash/xorBy';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Sheet } from '@/components/overlays/sheet';
import { Notice } from '@/components/patterns/notice';
import { Button } from '@/components/primitives/button';
import { Icon } from '@/components/primitives/icon';
import { Touchable } from '@/components/primitives/touchable';
import { MOST } from '@/domain/programs/limits';
import type { Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import { MovementBrowser } from '../../movements/movement-browser';
import { MovementRow } from '../../movements/movement-row';
import type { MovementsById } from '../../movements/use-movements';

interface MovementPickerProps {
  movements: MovementsById;
  /** How many more the day can take. */
  room: number;
  /** Gets them in the order in which they were picked. */
  onAdd: (picked: Movement[]) => void;
  onClose: () => void;
}

export function MovementPicker({
  movements,
  room,
  onAdd,
  onClose,
}: MovementPickerProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const format = useFormat();
  const { height } = useWindowDimensions();
  const [picked, setPicked] = useState<Movement[]>([]);
  const count = picked.length;
  const full = count >= room;

  const renderRow = (movement: Movement): ReactElement => {
    const checked = picked.some(({ id }) => id === movement.id);
    const blocked = full && !checked;
    return (
      <Touchable
        key={movement.id}
        role="checkbox"
        label={format.content(movement.name)}
        aria-checked={checked}
        disabled={blocked}
        onPress={() => setPicked((before) => xorBy(before, [movement], 'id').slice(0, room))}
        className={blocked ? 'opacity-40' : ''}
      >
        <MovementRow
          movement={movement}
          trailing={
            <Icon
              icon={checked ? mdiCheckCircle : mdiPlusCircleOutline}
              color={checked ? 'brand' : 'muted'}
              size={28}
            />
          }
        />
      </Touchable>
    );
  };

  return (
    <Sheet
      title={t('editor.addMovements')}
      onClose={onClose}
      dirty={count > 0}
      footer={
        <>
          {full && (
            <Notice tone="amber" message={t('editor.dayFull', { most: MOST.movementsInDay })} />
          )}
          <Button
            label={count > 0 ? t('editor.add', { count }) : t('common:add')}
            disabled={count === 0}
            onPress={() => onAdd(picked)}
          />
        </>
      }
    >
      {/* The sheet keeps its height, so the search field stays put while the list narrows. */}
      <View className="gap-3" style={{ minHeight: height * 0.8 }}>
        <MovementBrowser movements={movements} renderRow={renderRow} />
      </View>
    </Sheet>
  );
}
