import { mdiDeleteOutline, mdiPlus } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import max from 'lodash/max';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormScreen } from '@/components/forms/form-frames';
import { MomentField } from '@/components/forms/moment-field';
import { NumberField } from '@/components/forms/number-field';
import { useSchemaForm } from '@/components/forms/use-schema-form';
import { NotLoaded } from '@/components/patterns/loaded';
import { Notice } from '@/components/patterns/notice';
import { Screen } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { Button } from '@/components/primitives/button';
import { IconButton } from '@/components/primitives/icon-button';
import { Text } from '@/components/primitives/text';
import { LIRA_UNITS, liraSchema, toKurus, toLira } from '@/domain/studio/money';
import {
  monthsAfter,
  MOST_INSTALLMENTS,
  type PaymentPlan,
  paymentPlanSchema,
} from '@/domain/studio/payment-plan';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { newId } from '@/services/ids';
import { useParams } from '@/services/navigation';
import { callServer } from '@/services/server';

import { FieldPair } from './field-pair';
import { type PackageAccount, usePackage } from './use-package';

interface PartProps {
  control: Control<PaymentPlan>;
  index: number;
  paidAmount: number;
  onRemove: () => void;
}

function Part({ control, index, paidAmount, onRemove }: PartProps): ReactElement {
  const { t } = useTranslation(['studio', 'common']);
  const format = useFormat();
  const title = t('plan.part', { number: index + 1 });
  return (
    <View role="group" aria-label={title} className="border-b border-line pb-4">
      <View className="min-h-11 flex-row items-center justify-between gap-3">
        <Text variant="heading" className="shrink">
          {title}
        </Text>
        {paidAmount > 0 ? (
          <Badge label={t('plan.paid', { amount: format.money(paidAmount) })} />
        ) : (
          <IconButton
            plain
            icon={mdiDeleteOutline}
            color="danger"
            label={`${t('common:remove')}: ${title}`}
            onPress={onRemove}
          />
        )}
      </View>
      <FieldPair>
        <NumberField
          control={control}
          name={`installments.${index}.amountLira`}
          label={t('payment.amount')}
          units={LIRA_UNITS}
        />
        <MomentField
          control={control}
          name={`installments.${index}.dueDate`}
          label={t('plan.dueDate')}
          mode="date"
        />
      </FieldPair>
    </View>
  );
}

function PlanForm({ sold, installments }: PackageAccount): ReactElement {
  const { t } = useTranslation('studio');
  const navigation = useNavigation();
  const format = useFormat();
  const today = useStudioToday();
  const form = useSchemaForm({
    schema: paymentPlanSchema,
    defaults: {
      installments: sortBy(installments, 'dueDate').map(({ id, dueDate, amount }) => ({
        installmentId: id,
        dueDate,
        amountLira: toLira(amount),
      })),
    },
    async onSubmit(plan) {
      await callServer('setPaymentPlan', { ...plan, packageId: sold.id });
      navigation.goBack();
    },
  });
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'installments' });
  const parts = useWatch({ control, name: 'installments' });
  const total = sumBy(parts, (part) => toKurus(liraSchema.safeParse(part.amountLira).data ?? 0));
  const prices = { total: format.money(total), price: format.money(sold.price) };

  const add = (): void => {
    const last = max(parts.map(({ dueDate }) => dueDate));
    append({
      installmentId: newId(),
      dueDate: last ? monthsAfter(last, 1) : today,
      amountLira: toLira(Math.max(0, sold.price - total)),
    });
  };

  return (
    <FormScreen
      title={t('plan.title')}
      subtitle={sold.name}
      form={form}
      pinned={
        <Notice
          tone={total === sold.price ? 'brand' : 'amber'}
          message={t(total === sold.price ? 'plan.addsUp' : 'plan.changesPrice', prices)}
        />
      }
    >
      {fields.map(({ id, installmentId }, index) => (
        <Part
          key={id}
          control={control}
          index={index}
          paidAmount={installments.find((part) => part.id === installmentId)?.paidAmount ?? 0}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MOST_INSTALLMENTS && (
        <Button compact variant="soft" icon={mdiPlus} label={t('plan.add')} onPress={add} />
      )}
    </FormScreen>
  );
}

export function PaymentPlanScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const account = usePackage(useParams<'PaymentPlan'>().packageId);
  if (account.data) return <PlanForm {...account.data} />;
  return (
    <Screen title={t('plan.title')}>
      <NotLoaded live={account} />
    </Screen>
  );
}
