import { mdiCashMultiple } from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/patterns/empty-state';
import { Loaded } from '@/components/patterns/loaded';
import { Screen } from '@/components/patterns/screen';
import { WeekPager } from '@/components/patterns/week-pager';
import { WeekStrip } from '@/components/patterns/week-strip';
import { Text } from '@/components/primitives/text';
import { amountTaken } from '@/domain/studio/payments';
import { type Payment, PAYMENT_METHODS } from '@/domain/studio/records';
import { addDays, type CalendarDate, mondayOf } from '@/domain/time/calendar-date';
import { useDayName } from '@/localization/use-day-name';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { useCollection } from '@/services/live/use-live';

import { MoneyHero } from './money-hero';
import { PaymentList } from './payment-list';

function DayTakings({ name, payments }: { name: string; payments: Payment[] }): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const format = useFormat();

  if (payments.length === 0) {
    return (
      <EmptyState
        icon={mdiCashMultiple}
        title={t('takings.none')}
        hint={t('takings.noneHint')}
        action={{
          label: t('people.see'),
          onPress: () => navigate('Tabs', { screen: 'Members' }, { pop: true }),
        }}
      />
    );
  }
  return (
    <>
      <MoneyHero caption={name} amount={amountTaken(payments)}>
        <View className="flex-row flex-wrap gap-2">
          {PAYMENT_METHODS.map((method) => (
            <View key={method} accessible className="grow rounded-2xl bg-hero-shade px-3 py-2">
              <Text variant="caption" color="on-hero">
                {t(`payment.methods.${method}`)}
              </Text>
              <Text variant="strong" color="on-hero">
                {format.money(amountTaken(payments.filter((paid) => paid.method === method)))}
              </Text>
            </View>
          ))}
        </View>
      </MoneyHero>
      <PaymentList payments={payments} show="payer" />
    </>
  );
}

export function TakingsScreen(): ReactElement {
  const { t } = useTranslation('studio');
  const format = useFormat();
  const today = useStudioToday();
  const dayName = useDayName(today);
  const [day, setDay] = useState(today);
  const week = useCollection('payments', {
    where: [
      ['date', '>=', mondayOf(day)],
      ['date', '<', addDays(mondayOf(day), 7)],
    ],
  });
  const weekTotal = week.data ? format.money(amountTaken(week.data)) : '–';
  const turnTo = (monday: CalendarDate): void =>
    setDay(monday === mondayOf(today) ? today : monday);

  return (
    <Screen title={t('payment.many')} subtitle={t('takings.week', { amount: weekTotal })}>
      <WeekPager week={day} today={today} last={today} onChange={turnTo}>
        <WeekStrip
          week={day}
          selected={day}
          today={today}
          busyDates={week.data?.map(({ date }) => date)}
          isDisabled={(date) => date > today}
          onSelect={setDay}
        />
        <Loaded live={week} skeleton={[164, 120]}>
          {(payments) => (
            <DayTakings
              name={dayName(day, 'weekdayDayMonth')}
              payments={payments.filter(({ date }) => date === day)}
            />
          )}
        </Loaded>
      </WeekPager>
    </Screen>
  );
}
