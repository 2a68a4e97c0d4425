import { mdiContentCopy, mdiTrashCanOutline } from '@mdi/js';
import get from 'lodash/get';
import { type ReactElement, useCallback, useState } from 'react';
import { type Control, useController, type UseFormGetValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Field } from '@/components/forms/field';
import { confirm } from '@/components/overlays/dialog';
import { Button } from '@/components/primitives/button';
import { Chip } from '@/components/primitives/chip';
import { Stepper } from '@/components/primitives/stepper';
import { Text } from '@/components/primitives/text';
import { MOST } from '@/domain/programs/limits';
import type { ProgramDraft } from '@/domain/programs/program';

import { CopyDaySheet } from './copy-day-sheet';
import { DayEditor } from './day-editor';
import { type EditItems, replaced } from './edits';
import type { MovementsById } from '../../movements/use-movements';

interface DaysFieldProps {
  control: Control<ProgramDraft>;
  getValues: UseFormGetValues<ProgramDraft>;
  movements: MovementsById;
}

/** Only the open day is drawn, which keeps a program of 140 movements as quick as a small one. */
export function DaysField({ control, getValues, movements }: DaysFieldProps): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const {
    field: { ref, value: days, onChange },
    fieldState: { error },
  } = useController({ control, name: 'days' });
  const [chosen, setChosen] = useState(0);
  const [copying, setCopying] = useState(false);
  const open = Math.min(chosen, days.length - 1);
  const items = days[open]?.items ?? [];

  const editItems = useCallback<EditItems>(
    (edit) => {
      const latest = getValues('days');
      onChange(replaced(latest, open, { ...latest[open], items: edit(latest[open]?.items ?? []) }));
    },
    [getValues, onChange, open],
  );

  const mayDrop = async (dayIndex: number, how: 'remove' | 'replace'): Promise<boolean> => {
    const count = days[dayIndex]?.items.length ?? 0;
    if (count === 0) return true;
    return confirm({
      title: t(`editor.drop.${how}`, { number: dayIndex + 1 }),
      message: t('editor.drop.message', { count }),
      confirmLabel: t(how === 'remove' ? 'common:remove' : 'editor.drop.confirmReplace'),
      destructive: true,
    });
  };
  const removeDay = async (dayIndex: number): Promise<void> => {
    if (await mayDrop(dayIndex, 'remove')) onChange(replaced(days, dayIndex));
  };
  const copyTo = async (dayIndex: number): Promise<void> => {
    if (!(await mayDrop(dayIndex, 'replace'))) return;
    onChange(replaced(days, dayIndex, { items }));
    setChosen(dayIndex);
    setCopying(false);
  };

  const complaints = days.flatMap((_, dayIndex) => {
    const message: string | undefined = get(error, `${dayIndex}.items.message`);
    return message ? `${t('day', { number: dayIndex + 1 })}: ${message}` : [];
  });

  return (
    <>
      <Field
        ref={ref}
        error={complaints[0]}
        hint={days.length === MOST.days ? t('editor.daysFull', { most: MOST.days }) : undefined}
      >
        <View className="flex-row items-center justify-between gap-3">
          <Text variant="label">{t('fields.days')}</Text>
          <Stepper
            label={t('fields.days')}
            value={days.length}
            min={1}
            max={MOST.days}
            onChange={(count) =>
              count > days.length ? onChange([...days, { items: [] }]) : removeDay(count)
            }
          />
        </View>
        <View role="radiogroup" aria-label={t('fields.days')} className="flex-row flex-wrap gap-2">
          {days.map((_, dayIndex) => (
            <Chip
              key={dayIndex}
              label={t('day', { number: dayIndex + 1 })}
              selected={dayIndex === open}
              onPress={() => setChosen(dayIndex)}
            />
          ))}
        </View>
      </Field>
      <DayEditor day={{ dayIndex: open, items }} movements={movements} onEdit={editItems} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="outline"
          compact
          icon={mdiContentCopy}
          label={t('editor.copyDay')}
          disabled={items.length === 0}
          onPress={() => setCopying(true)}
          className="grow"
        />
        <Button
          variant="outline"
          compact
          icon={mdiTrashCanOutline}
          label={t('editor.removeDay')}
          disabled={days.length === 1}
          onPress={() => removeDay(open)}
          className="grow"
        />
      </View>
      {copying && (
        <CopyDaySheet days={days} from={open} onCopy={copyTo} onClose={() => setCopying(false)} />
      )}
    </>
  );
}
