import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormSheet } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { TextField } from '@/components/forms/text-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { Text } from '@/components/primitives/text';
import type { Package } from '@/domain/booking/records';
import { problem } from '@/domain/refusal';
import { extensionSchema } from '@/domain/studio/packages';
import { addDays } from '@/domain/time/calendar-date';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { callServer } from '@/services/server';

import { DateShortcuts } from './date-shortcuts';

const USUAL_WEEKS = [1, 2, 4];

export interface PackageSheetProps {
  sold: Package;
  onClose: () => void;
}

export function ExtendPackageSheet({ sold, onClose }: PackageSheetProps): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const today = useStudioToday();
  const from = sold.endDate < today ? today : sold.endDate;
  const form = useSchemaForm({
    schema: extensionSchema.refine(
      ({ endDate }) => endDate > sold.endDate,
      problem('extensionNotLater', ['endDate']),
    ),
    defaults: { endDate: addDays(from, 7), reason: '' },
    onSubmit: (extension) =>
      callServer('extendPackage', { ...extension, packageId: sold.id }).then(onClose),
  });
  const { control } = form;

  return (
    <FormSheet title={t('package.extend')} form={form} onClose={onClose}>
      <Text color="muted">{t('package.lastDay', { date: format.date(sold.endDate, 'long') })}</Text>
      <MomentField
        control={control}
        name="endDate"
        label={t('package.newEnd')}
        mode="date"
        min={addDays(sold.endDate, 1)}
      />
      <DateShortcuts
        control={control}
        name="endDate"
        options={USUAL_WEEKS.map((count) => ({
          label: t('package.moreWeeks', { count }),
          value: addDays(from, 7 * count),
        }))}
      />
      <TextField
        control={control}
        name="reason"
        label={t('reason')}
        hint={t('package.reasonHint')}
        multiline
      />
    </FormSheet>
  );
}
