import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCramped } from '@/components/patterns/screen';
import { Badge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { ProgressRing } from '@/components/primitives/progress';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import type { Package } from '@/domain/booking/records';
import { sessionsLeftIn } from '@/domain/booking/sessions';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';

interface PackageCardProps {
  sold: Package;
  onHistory?: () => void;
}

/** Children go below the figures, across the whole card. */
export function PackageCard({
  sold,
  onHistory,
  children,
}: PropsWithChildren<PackageCardProps>): ReactElement {
  const { t } = useTranslation('account');
  const format = useFormat();
  const today = useStudioToday();
  const cramped = useCramped();
  const left = sessionsLeftIn(sold);
  const expired = today > sold.endDate;

  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-4">
        <ProgressRing
          value={left}
          total={sold.totalSessions}
          tone={expired ? 'muted' : 'brand'}
          size={cramped ? 80 : 92}
          thickness={cramped ? 8 : 10}
        >
          <Text variant={cramped ? 'figure' : 'title'} maxFontSizeMultiplier={1.1}>
            {left}
          </Text>
          <Text variant="caption" color="muted" maxFontSizeMultiplier={1.1} className="-mt-1">
            {t(expired ? 'package.unused' : 'package.left')}
          </Text>
        </ProgressRing>
        <View className="flex-1 items-start">
          <Text variant="heading">{sold.name}</Text>
          <Text variant="caption" color="muted">
            {t('package.used', { used: sold.usedSessions, total: sold.totalSessions })}
          </Text>
          <Text variant="caption" color="muted">
            {`${format.date(sold.startDate, 'short')} – ${format.date(sold.endDate, 'short')}`}
          </Text>
          {expired && <Badge tone="muted" label={t('package.expired')} className="mt-1.5" />}
          {today < sold.startDate && (
            <Badge tone="amber" label={t('package.notStarted')} className="mt-1.5" />
          )}
          {onHistory && (
            <Touchable
              label={t('package.history')}
              onPress={onHistory}
              className="-mb-3 -mt-2 min-h-11 justify-center"
            >
              <Text variant="label" color="brand">
                {t('package.history')}
              </Text>
            </Touchable>
          )}
        </View>
      </View>
      {children}
    </Card>
  );
}
