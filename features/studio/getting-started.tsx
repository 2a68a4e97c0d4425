import {
  mdiAccountPlus,
  mdiCalendarPlus,
  mdiCheck,
  mdiStorefront,
  mdiTicketConfirmation,
  mdiYoga,
} from '@mdi/js';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Hero } from '@/components/patterns/hero';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Text } from '@/components/primitives/text';
import type { Role } from '@/domain/user';

import type { SetUp } from './use-set-up';
import { AddPersonSheet } from '../members/add-person-sheet';

export function GettingStarted({ done, firstMemberId }: SetUp): ReactElement {
  const { t } = useTranslation('studio');
  const { navigate } = useNavigation();
  const [adding, setAdding] = useState<Role>();

  const sell = (): void =>
    firstMemberId ? navigate('SellPackage', { memberId: firstMemberId }) : setAdding('member');
  const steps = [
    { name: 'details', icon: mdiStorefront, open: () => navigate('StudioDetails') },
    { name: 'instructor', icon: mdiYoga, open: () => setAdding('instructor') },
    { name: 'class', icon: mdiCalendarPlus, open: () => navigate('ClassEditor') },
    { name: 'member', icon: mdiAccountPlus, open: () => setAdding('member') },
    { name: 'package', icon: mdiTicketConfirmation, open: sell },
  ] as const;
  const finished = steps.filter(({ name }) => done[name]).length;

  return (
    <>
      <Hero>
        <View className="gap-1">
          <Text variant="figure" color="on-hero" role="heading">
            {t('setUp.title')}
          </Text>
          <Text color="on-hero">{t('setUp.progress', { finished, total: steps.length })}</Text>
        </View>
        <View className="flex-row gap-1.5">
          {steps.map(({ name }, index) => (
            <View
              key={name}
              className={`h-1.5 flex-1 rounded-full ${index < finished ? 'bg-on-hero' : 'bg-hero-shade'}`}
            />
          ))}
        </View>
      </Hero>
      <RowGroup>
        {steps.map(({ name, icon, open }) => (
          <Row
            key={name}
            icon={done[name] ? mdiCheck : icon}
            tone={done[name] ? 'brand' : 'amber'}
            title={t(`setUp.${name}.title`)}
            subtitle={done[name] ? t('setUp.done') : t(`setUp.${name}.hint`)}
            onPress={open}
          />
        ))}
      </RowGroup>
      <Text variant="caption" color="muted" className="px-1">
        {t('setUp.library')}
      </Text>
      {adding && <AddPersonSheet role={adding} onClose={() => setAdding(undefined)} />}
    </>
  );
}
