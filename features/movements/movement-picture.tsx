import { mdiYoga } from '@mdi/js';
import type { ReactElement } from 'react';

import { MediaImage } from '@/components/media/media-image';
import type { MediaSize } from '@/domain/media/records';
import type { Movement } from '@/domain/programs/records';

interface PictureProps {
  movement: Movement | undefined;
  size?: MediaSize;
  className?: string;
}

export function MovementPicture({
  movement,
  size,
  className = 'aspect-video w-full',
}: PictureProps): ReactElement {
  return (
    <MediaImage
      path={movement?.thumbnailUrl}
      size={size}
      icon={mdiYoga}
      tone="brand"
      className={className}
    />
  );
}

export function MovementThumbnail({ movement }: Pick<PictureProps, 'movement'>): ReactElement {
  return <MovementPicture movement={movement} className="h-[50px] w-20 rounded-xl" />;
}
