import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { NumberField } from '@/components/forms/number-field';
import { StepperField } from '@/components/forms/stepper-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { showToast } from '@/components/overlays/toast';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { calendarDateSchema } from '@/domain/input/schemas';
import { LIRA_UNITS, toKurus } from '@/domain/studio/money';
import { pricingSchema, type Sale, saleSchema } from '@/domain/studio/packages';
import { monthsAfter, MOST_INSTALLMENTS, splitPrice } from '@/domain/studio/payment-plan';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useNewId } from '@/services/ids';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { DateShortcuts } from './date-shortcuts';
import { FieldPair } from './field-pair';
import { RecentPackages } from './recent-packages';
import { TermsFields } from './terms-fields';
import { useMemberName } from './use-member-name';

const USUAL_MONTHS = [1, 2, 3, 6, 12];

function UsualLengths({ control }: { control: Control<Sale> }): ReactElement | null {
  const { t } = useTranslation('studio');
  const start = calendarDateSchema.safeParse(useWatch({ control, name: 'startDate' })).data;
  if (!start) return null;
  const options = USUAL_MONTHS.map((count) => ({
    label: t('sale.months', { count }),
    value: monthsAfter(start, count),
  }));
  return <DateShortcuts control={control} name="endDate" options={options} />;
}

function PlanPreview({ control }: { control: Control<Sale> }): ReactElement | null {
  const format = useFormat();
  const pricing = pricingSchema.safeParse(useWatch({ control })).data;
  if (!pricing?.priceLira) return null;
  const { priceLira, installmentCount, firstDueDate } = pricing;
  return (
    <RowGroup>
      {splitPrice(toKurus(priceLira), installmentCount, firstDueDate).map(({ amount, dueDate }) => (
        <Row key={dueDate} title={format.money(amount)} value={format.date(dueDate, 'short')} />
      ))}
    </RowGroup>
  );
}

export function SellPackageScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const { memberId } = useParams<'SellPackage'>();
  const packageId = useNewId();
  const today = useStudioToday();
  const form = useSchemaForm({
    schema: saleSchema,
    defaults: {
      name: '',
      totalSessions: undefined,
      usedSessions: null,
      startDate: today,
      endDate: monthsAfter(today, 3),
      priceLira: undefined,
      installmentCount: 1,
      firstDueDate: today,
    },
    async onSubmit(sale) {
      await callServer('sellPackage', { ...sale, packageId, memberId });
      navigation.goBack();
      showToast(t('sale.sold', { name: sale.name }));
    },
  });
  const { control } = form;

  return (
    <FormScreen
      title={t('sale.title')}
      subtitle={useMemberName(memberId)}
      form={form}
      button={{ label: t('sale.confirm') }}
    >
      <RecentPackages control={control} setValue={form.setValue} />
      <TermsFields control={control}>
        <NumberField
          control={control}
          name="usedSessions"
          label={t('sale.used')}
          placeholder="0"
          whole
        />
      </TermsFields>
      <UsualLengths control={control} />
      <Section title={t('sale.payment')}>
        <FieldPair>
          <NumberField
            control={control}
            name="priceLira"
            label={t('sale.price')}
            units={LIRA_UNITS}
          />
          <MomentField
            control={control}
            name="firstDueDate"
            label={t('sale.firstDue')}
            mode="date"
          />
        </FieldPair>
        <StepperField
          control={control}
          name="installmentCount"
          label={t('sale.installments')}
          min={1}
          max={MOST_INSTALLMENTS}
        />
        <PlanPreview control={control} />
      </Section>
    </FormScreen>
  );
}
