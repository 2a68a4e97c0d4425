import { mdiAlertOutline, mdiCloudOffOutline, mdiRefresh } from '@mdi/js';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { studioDate, studioTime } from '@/domain/time/studio-time';
import { errorText } from '@/localization/error-text';
import { useFormat } from '@/localization/use-format';
import { useStudioToday } from '@/services/clock';
import type { Live } from '@/services/live/live';
import { retryReads } from '@/services/live/retry';

import { EmptyState, Gone } from './empty-state';
import { Notice } from './notice';
import { Skeleton } from './skeleton';

/** Says that what is on screen came from the cache, and how old it is. */
export function Freshness({
  live: { trouble, updatedAt },
}: {
  live: Live<unknown>;
}): ReactElement | null {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useStudioToday();
  if (!trouble || !updatedAt) return null;

  const when =
    studioDate(updatedAt) === today
      ? studioTime(updatedAt)
      : format.dateTime(updatedAt, 'dayMonthShort');
  return (
    <Notice
      tone="amber"
      icon={mdiCloudOffOutline}
      message={`${t(trouble === 'offline' ? 'offline' : 'notUpToDate')} · ${t('lastUpdated', { when })}`}
      action={trouble === 'offline' ? undefined : { label: t('retry'), onPress: retryReads }}
    />
  );
}

/** In place of data that is not there: a skeleton, or why it did not come. */
export function NotLoaded({
  live: { trouble },
  skeleton,
}: Pick<LoadedProps<unknown>, 'live' | 'skeleton'>): ReactElement {
  const { t } = useTranslation();
  if (!trouble) return <Skeleton heights={skeleton} />;
  if (trouble === 'notFound') return <Gone />;
  const offline = trouble === 'offline';
  return (
    <EmptyState
      icon={offline ? mdiCloudOffOutline : mdiAlertOutline}
      secondIcon={mdiRefresh}
      title={t(offline ? 'offline' : 'loadFailed')}
      hint={offline ? t('offlineHint') : errorText({ code: trouble })}
      action={{ label: t('retry'), onPress: retryReads }}
    />
  );
}

interface LoadedProps<T> {
  live: Live<T>;
  /** Heights of the skeleton's cards. */
  skeleton?: number[];
  /** Set it in a screen with `scroll={false}`, which has no gutter of its own. */
  gutter?: boolean;
  children: (data: T) => ReactNode;
}

/** Live data in all its states: loading, failed, offline with and without a cache, and ready. */
export function Loaded<T>({
  live,
  skeleton,
  gutter = false,
  children,
}: LoadedProps<T>): ReactElement {
  if (live.data === undefined) {
    return (
      <View className={gutter ? 'grow px-5' : 'grow'}>
        <NotLoaded live={live} skeleton={skeleton} />
      </View>
    );
  }
  return (
    <>
      {live.trouble && live.updatedAt && (
        <View className={gutter ? 'px-5 pb-3' : ''}>
          <Freshness live={live} />
        </View>
      )}
      {children(live.data)}
    </>
  );
}
