import { Image } from 'expo-image';
import { useEffect, useState } from 'react';

import { isPublic } from '@/domain/media/paths';
import type { MediaSize } from '@/domain/media/records';
import { useOnline } from '@/services/connectivity';
import { useRetries } from '@/services/live/retry';
import { keptPictureUri } from '@/services/media/kept-pictures';
import { mediaStore } from '@/services/media/media-store';

/** A private file's link keeps changing, so the disk cache goes by its path. */
export const imageCacheKey = (path: string, size: MediaSize): string => `${path}/${size}`;

async function onDevice(path: string, size: MediaSize): Promise<string | undefined> {
  const cached = await Image.getCachePathAsync(imageCacheKey(path, size));
  return cached ? `file://${cached}` : keptPictureUri(path);
}

async function locate(path: string, size: MediaSize): Promise<string> {
  return (!isPublic(path) && (await onDevice(path, size))) || mediaStore.getUrl(path, size);
}

export interface MediaUrl {
  url: string | undefined;
  failed: boolean;
  /** For the view to say that the file did not load. It is tried again on reconnection or Retry. */
  onError: () => void;
}

export function useMediaUrl(path: string | null | undefined, size: MediaSize = 'full'): MediaUrl {
  const key = path ? imageCacheKey(path, size) : '';
  const attempt = [key, useOnline(), useRetries()].join();
  const [found, setFound] = useState<{ key: string; url: string }>();
  const [failedAttempt, setFailedAttempt] = useState<string>();
  const url = found?.key === key ? found.url : undefined;
  const failed = !url && failedAttempt === attempt;

  useEffect(() => {
    if (!path || url || failed) return;
    let wanted = true;
    locate(path, size).then(
      (located) => wanted && setFound({ key, url: located }),
      () => wanted && setFailedAttempt(attempt),
    );
    return () => {
      wanted = false;
    };
  }, [path, size, key, url, failed, attempt]);

  const onError = (): void => {
    setFound(undefined);
    setFailedAttempt(attempt);
  };
  return { url, failed, onError };
}
