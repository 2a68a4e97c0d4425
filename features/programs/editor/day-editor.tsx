import { mdiCheck, mdiPlus, mdiSwapVertical } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/patterns/notice';
import { RowGroup } from '@/components/patterns/rows';
import { Button } from '@/components/primitives/button';
import { MOST } from '@/domain/programs/limits';
import type { ProgramDay } from '@/domain/programs/records';

import { type EditItems, newItem } from './edits';
import { AmountsRow, OrderRow } from './item-rows';
import { MovementPicker } from './movement-picker';
import type { MovementsById } from '../../movements/use-movements';
import { DayHeading } from '../day-heading';

interface DayEditorProps {
  day: ProgramDay;
  movements: MovementsById;
  onEdit: EditItems;
}

export function DayEditor({ day, movements, onEdit }: DayEditorProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const [mode, setMode] = useState<'amounts' | 'order' | 'picking'>('amounts');
  const { items } = day;
  const ordering = mode === 'order' && items.length > 1;
  const room = MOST.movementsInDay - items.length;

  const rows = items.map(({ movementId, sets, reps }, index) => {
    const movement = movements[movementId];
    if (!movement) return null;
    const row = { movement, index, onEdit };
    // A key that moves with the row keeps a screen reader's focus on it.
    const repeat = items.slice(0, index).filter((item) => item.movementId === movementId).length;
    const key = `${movementId} ${repeat}`;
    return ordering ? (
      <OrderRow key={key} {...row} isLast={index === items.length - 1} />
    ) : (
      <AmountsRow key={key} {...row} sets={sets} reps={reps} />
    );
  });

  return (
    <>
      <DayHeading
        day={day}
        movements={movements}
        action={
          items.length > 1 && (
            <Button
              variant={ordering ? 'primary' : 'outline'}
              compact
              icon={ordering ? mdiCheck : mdiSwapVertical}
              label={t(ordering ? 'common:done' : 'editor.reorder')}
              onPress={() => setMode(ordering ? 'amounts' : 'order')}
            />
          )
        }
      />
      {items.length > 0 && <RowGroup>{rows}</RowGroup>}
      {room > 0 ? (
        <Button
          variant="soft"
          icon={mdiPlus}
          label={t('editor.addMovements')}
          onPress={() => setMode('picking')}
        />
      ) : (
        <Notice message={t('editor.dayFull', { most: MOST.movementsInDay })} />
      )}
      {mode === 'picking' && (
        <MovementPicker
          movements={movements}
          room={room}
          onAdd={(picked) => {
            onEdit(() => [...items, ...picked.map(newItem)]);
            setMode('amounts');
          }}
          onClose={() => setMode('amounts')}
        />
      )}
    </>
  );
}
