import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { NotLoaded } from '@/components/patterns/loaded';
import { Row, RowGroup } from '@/components/patterns/rows';
import { Section } from '@/components/patterns/section';
import { ShowMore } from '@/components/patterns/show-more';
import { Badge } from '@/components/primitives/badge';
import { ProgressBar } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import type { Package, SessionHistoryLine } from '@/domain/booking/records';
import { sessionsLeftIn } from '@/domain/booking/sessions';
import { studioDate } from '@/domain/time/studio-time';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import { usePages } from '@/services/live/use-pages';
import { useProfile } from '@/services/session/profile';

import { useClassWords } from '../use-class-words';

const PAGE_SIZE = 15;

function LineRow({ line }: { line: SessionHistoryLine }): ReactElement {
  const { t } = useTranslation('booking', { keyPrefix: 'history' });
  const format = useFormat();
  const words = useClassWords();
  const actor = line.actorId === useProfile().id ? 'you' : line.actorRole;
  const details = [
    line.classStartsAt &&
      `${words.title({ title: line.classTitle ?? '' })} · ${words.when(line.classStartsAt)}`,
    line.reason && `“${line.reason}”`,
    `${format.date(studioDate(line.createdAt), 'dayMonthShort')}, ${t(`by.${actor}`)}`,
  ];
  // The sign is the member's: what the line did to the sessions left.
  const badge =
    line.delta > 0
      ? { label: `−${line.delta}`, tone: 'muted' as const }
      : { label: `+${-line.delta}` };
  return (
    <Row
      title={t(`changes.${line.change}`)}
      subtitle={details.filter(Boolean).join('\n')}
      badge={line.delta === 0 ? undefined : badge}
    />
  );
}

/** A package, with a line for every session charged to it or returned. */
export function PackageHistory({
  sold,
  children,
}: PropsWithChildren<{ sold: Package }>): ReactElement {
  const { t } = useTranslation('booking');
  const format = useFormat();
  const today = useStudioToday();
  const lines = usePages('sessionHistory', {
    where: [
      ['memberId', '==', sold.memberId],
      ['packageId', '==', sold.id],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: PAGE_SIZE,
  });
  const expired = sold.endDate < today;
  const until = format.date(sold.endDate, 'short');
  const validity = expired
    ? t('history.expiredOn', { date: until })
    : sold.startDate > today
      ? t('history.validBetween', { from: format.date(sold.startDate, 'short'), until })
      : t('history.validUntil', { date: until });

  return (
    <Section
      title={sold.name}
      trailing={
        expired ? (
          <Badge tone="muted" label={t('status.expired')} />
        ) : (
          <Badge label={t('history.left', { count: sessionsLeftIn(sold) })} />
        )
      }
    >
      <RowGroup>
        <View className="gap-2 py-4">
          <Text variant="strong">
            {t('history.summary', { used: sold.usedSessions, total: sold.totalSessions })}
          </Text>
          <ProgressBar
            value={sold.usedSessions}
            total={sold.totalSessions}
            tone={expired ? 'muted' : 'brand'}
          />
          <Text variant="caption" color="muted">
            {validity}
          </Text>
          {children}
        </View>
        {lines.data?.map((line) => (
          <LineRow key={line.id} line={line} />
        ))}
      </RowGroup>
      {!lines.data && <NotLoaded live={lines} skeleton={[72]} />}
      <ShowMore pages={lines} />
    </Section>
  );
}
