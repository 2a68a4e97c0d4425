import uniqBy from 'lodash/uniqBy';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Field } from '@/components/forms/field';
import type { SchemaForm } from '@/components/forms/use-schema-form';
import { ChipRow } from '@/components/patterns/chip-row';
import { Chip } from '@/components/primitives/chip';
import type { Package } from '@/domain/booking/records';
import { toLira } from '@/domain/studio/money';
import type { Sale } from '@/domain/studio/packages';
import { useCollection } from '@/services/live/use-live';

/** A studio sells the same few packages, so a tap fills in the latest sale of that name. */
export function RecentPackages({
  control,
  setValue,
}: Pick<SchemaForm<Sale>, 'control' | 'setValue'>): ReactElement | null {
  const { t } = useTranslation('studio');
  const name = useWatch({ control, name: 'name' });
  const latest = useCollection('packages', { orderBy: ['createdAt', 'desc'], limit: 20 }).data;
  if (!latest?.length) return null;

  const copy = (sold: Package): void => {
    const edited = { shouldDirty: true, shouldValidate: true };
    setValue('name', sold.name, edited);
    setValue('totalSessions', sold.totalSessions, edited);
    setValue('priceLira', toLira(sold.price), edited);
  };
  return (
    <Field label={t('sale.recent')}>
      <ChipRow>
        {uniqBy(latest, 'name').map((sold) => (
          <Chip
            key={sold.id}
            label={sold.name}
            selected={sold.name === name}
            onPress={() => copy(sold)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
