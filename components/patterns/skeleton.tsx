import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Grey cards of the given heights, where content is about to be. */
export function Skeleton({ heights = [72, 72, 72] }: { heights?: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('loading')} className="gap-3">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-line opacity-60" style={{ height }} />
      ))}
    </View>
  );
}
