import { mdiVideoOffOutline } from '@mdi/js';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useMediaUrl } from '@/components/media/use-media-url';
import { Notice } from '@/components/patterns/notice';
import { Card } from '@/components/primitives/card';
import type { Movement } from '@/domain/programs/records';
import { useOnline } from '@/services/connectivity';
import { retryReads } from '@/services/live/retry';

import { LoopingVideo, type LoopingVideoProps } from './looping-video';
import { MovementPicture } from './movement-picture';

interface MovementVideoProps extends Pick<LoopingVideoProps, 'controls'> {
  movement: Movement;
  /** Follows the children when there is no video to watch. */
  fallback?: ReactNode;
}

/** The thumbnail lies under the video, so it shows while that loads and if it fails. */
export function MovementVideo({
  movement,
  controls,
  fallback,
  children,
}: PropsWithChildren<MovementVideoProps>): ReactElement {
  const { t } = useTranslation(['programs', 'common']);
  const online = useOnline();
  const { url, failed, onError } = useMediaUrl(movement.videoUrl);
  return (
    <>
      <Card flush>
        <MovementPicture movement={movement} />
        {url ? <LoopingVideo uri={url} controls={controls} onError={onError} /> : null}
      </Card>
      {failed && (
        <Notice
          icon={mdiVideoOffOutline}
          message={t(online ? 'video.failed' : 'video.offline')}
          action={online ? { label: t('common:retry'), onPress: retryReads } : undefined}
        />
      )}
      {children}
      {failed && fallback}
    </>
  );
}
