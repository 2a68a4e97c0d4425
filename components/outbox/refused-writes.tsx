import { mdiCloudAlertOutline } from '@mdi/js';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import type { CollectionName } from '@/domain/collections';
import type { Localized } from '@/domain/localized';
import type { CalendarDate } from '@/domain/time/calendar-date';
import { errorText } from '@/localization/error-text';
import { useFormat } from '@/localization/use-format';
import { discardWrite, retryWrite, useOutbox } from '@/services/outbox/outbox';
import type { OutboxItem } from '@/services/outbox/write';

import { confirm } from '../overlays/dialog';
import { Notice } from '../patterns/notice';
import { Row } from '../patterns/rows';
import { Button } from '../primitives/button';
import { Card } from '../primitives/card';
import { useAction } from '../use-action';

const NAMED_KINDS = [
  'meals',
  'waterEntries',
  'nutritionGoals',
  'workoutLogs',
  'programs',
  'users',
] as const satisfies CollectionName[];

function RefusedWrite({ item }: { item: OutboxItem }): ReactElement {
  const { t } = useTranslation(['nutrition', 'common']);
  const format = useFormat();
  const { name, date }: { name?: string | Localized; date?: CalendarDate } =
    item.kind === 'delete' ? {} : item.fields;
  const what = [
    t(`outbox.kinds.${NAMED_KINDS.find((kind) => kind === item.collection) ?? 'other'}`),
    typeof name === 'object' ? format.content(name) : name,
    date && format.date(date, 'dayMonthShort'),
  ]
    .filter(Boolean)
    .join(' · ');

  const retry = useAction(() => retryWrite(item));
  const discard = useAction(async () => {
    const agreed = await confirm({
      title: t('outbox.discardTitle'),
      message: t('outbox.discardMessage', { what }),
      confirmLabel: t('outbox.discard'),
      destructive: true,
    });
    if (agreed) await discardWrite(item);
  });

  return (
    <Card flush role="alert" className="px-4 pb-4 pt-1">
      <Row
        icon={mdiCloudAlertOutline}
        tone="danger"
        title={t(item.kind === 'delete' ? 'outbox.notDeleted' : 'outbox.notSaved', { what })}
        subtitle={item.refusal && errorText({ code: item.refusal })}
      />
      <View className="flex-row gap-2">
        <Button
          compact
          variant="outline"
          label={t('outbox.discard')}
          spokenLabel={`${t('outbox.discard')}: ${what}`}
          onPress={discard.run}
          className="flex-1"
        />
        <Button
          compact
          variant="soft"
          label={t('common:retry')}
          spokenLabel={`${t('common:retry')}: ${what}`}
          onPress={retry.run}
          className="flex-1"
        />
      </View>
    </Card>
  );
}

/**
 * What the server turned down in these collections, or in any, each with Retry and Discard; and a
 * warning if the device's store is failing. When all is well it draws nothing.
 */
export function RefusedWrites({
  collections,
}: {
  collections?: readonly CollectionName[];
}): ReactElement {
  const storeFailed = useOutbox((outbox) => outbox.storeFailed);
  const refused = useOutbox(
    useShallow(({ items }) =>
      items.filter((item) => item.refusal && (collections?.includes(item.collection) ?? true)),
    ),
  );
  return (
    <>
      {storeFailed && <Notice tone="danger" message={errorText({ code: 'deviceStoreFailed' })} />}
      {refused.map((item) => (
        <RefusedWrite key={item.sequence} item={item} />
      ))}
    </>
  );
}
