import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Row, type RowProps } from '@/components/patterns/rows';
import type { Movement } from '@/domain/programs/records';
import { useFormat } from '@/localization/use-format';

import { MovementThumbnail } from './movement-picture';

export function MovementRow({
  movement,
  ...row
}: { movement: Movement } & Partial<RowProps>): ReactElement {
  const { t } = useTranslation('programs');
  const format = useFormat();
  return (
    <Row
      leading={<MovementThumbnail movement={movement} />}
      title={format.content(movement.name)}
      subtitle={`${t(`disciplines.${movement.discipline}`)} · ${t(`areas.${movement.targetArea}`)}`}
      {...row}
    />
  );
}
