import { mdiImageOutline } from '@mdi/js';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { Tone } from '@/constants/tokens';
import type { MediaSize } from '@/domain/media/records';

import { imageCacheKey, useMediaUrl } from './use-media-url';
import { Icon, type IconPath } from '../primitives/icon';
import { usePalette } from '../theme';

interface FallbackProps {
  /** Shown where there is no picture, or it cannot be loaded. */
  icon?: IconPath;
  tone?: Tone;
}

export interface MediaImageProps extends FallbackProps {
  path: string | null | undefined;
  size?: MediaSize;
  blurhash?: string | null;
  /** Leave it out where the text beside the picture says the same. */
  label?: string;
  fit?: 'cover' | 'contain';
  /** One of these must give the frame its size, so that nothing moves when the picture arrives. */
  className?: string;
  style?: ViewStyle;
}

function Fallback({ icon = mdiImageOutline, tone = 'muted' }: FallbackProps): ReactElement {
  const palette = usePalette();
  return (
    <View
      className="absolute inset-0 items-center justify-center"
      style={{ backgroundColor: palette[`${tone}-tint`] }}
    >
      <View className="absolute aspect-square h-[76%] rounded-full bg-card opacity-40" />
      <View className="absolute aspect-square h-[54%] rounded-full bg-card opacity-70" />
      <Icon icon={icon} color={tone} size={26} />
    </View>
  );
}

export function MediaImage(props: MediaImageProps): ReactElement {
  const { path, size = 'card', blurhash, label = '', fit = 'cover', className = '' } = props;
  const { url, failed, onError } = useMediaUrl(path, size);
  // Offline, the card size is often on the device where the full size is not.
  if (failed && size === 'full') return <MediaImage {...props} size="card" />;
  return (
    <View
      className={`overflow-hidden ${fit === 'cover' ? 'bg-muted-tint' : ''} ${className}`}
      style={props.style}
    >
      {!path || failed ? (
        <Fallback icon={props.icon} tone={props.tone} />
      ) : (
        <Image
          source={url ? { uri: url, cacheKey: imageCacheKey(path, size) } : undefined}
          placeholder={blurhash ? { blurhash, width: 12, height: 9 } : undefined}
          contentFit={fit}
          placeholderContentFit={fit}
          cachePolicy="memory-disk"
          recyclingKey={path}
          transition={150}
          accessible={label !== ''}
          accessibilityLabel={label}
          draggable={false}
          onError={url ? onError : undefined}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
