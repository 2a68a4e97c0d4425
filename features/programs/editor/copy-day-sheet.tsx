import { mdiCalendarBlankOutline, mdiPlus } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet } from '@/components/overlays/sheet';
import { Row, RowGroup } from '@/components/patterns/rows';
import { MOST } from '@/domain/programs/limits';
import type { ProgramDraft } from '@/domain/programs/program';

interface CopyDaySheetProps {
  days: ProgramDraft['days'];
  from: number;
  onCopy: (to: number) => unknown;
  onClose: () => void;
}

export function CopyDaySheet({ days, from, onCopy, onClose }: CopyDaySheetProps): ReactElement {
  const { t } = useTranslation('programs');
  return (
    <Sheet title={t('editor.copyTo', { number: from + 1 })} onClose={onClose}>
      <RowGroup>
        {days.map(
          ({ items }, dayIndex) =>
            dayIndex !== from && (
              <Row
                key={dayIndex}
                icon={mdiCalendarBlankOutline}
                tone="muted"
                title={t('day', { number: dayIndex + 1 })}
                subtitle={t('movements', { count: items.length })}
                onPress={() => onCopy(dayIndex)}
              />
            ),
        )}
        {days.length < MOST.days && (
          <Row icon={mdiPlus} title={t('editor.newDay')} onPress={() => onCopy(days.length)} />
        )}
      </RowGroup>
    </Sheet>
  );
}
