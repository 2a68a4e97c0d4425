import type { ReactElement } from 'react';
import { type Control, useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import { ChipRow } from '@/components/patterns/chip-row';
import { Touchable } from '@/components/primitives/touchable';
import { coverAmong, movementIdsIn, type ProgramDraft } from '@/domain/programs/program';
import { useFormat } from '@/localization/use-format';

import { MovementThumbnail } from '../../movements/movement-picture';
import type { MovementsById } from '../../movements/use-movements';

interface CoverFieldProps {
  control: Control<ProgramDraft>;
  movements: MovementsById;
}

export function CoverField({ control, movements }: CoverFieldProps): ReactElement | null {
  const { t } = useTranslation('programs');
  const format = useFormat();
  const { value, onChange } = useController({ control, name: 'coverMovementId' }).field;
  const used = useWatch({ control, name: 'days', compute: movementIdsIn });
  if (used.length < 2) return null;

  const cover = coverAmong(used, value);
  return (
    <Field label={t('fields.cover')} className="pt-2">
      <ChipRow>
        {used
          .flatMap((id) => movements[id] ?? [])
          .map((movement) => (
            <Touchable
              key={movement.id}
              role="radio"
              label={`${t('fields.cover')}: ${format.content(movement.name)}`}
              aria-checked={movement.id === cover}
              onPress={() => onChange(movement.id)}
              className={`rounded-2xl border-2 p-0.5 ${movement.id === cover ? 'border-brand' : 'border-transparent'}`}
            >
              <MovementThumbnail movement={movement} />
            </Touchable>
          ))}
      </ChipRow>
    </Field>
  );
}
