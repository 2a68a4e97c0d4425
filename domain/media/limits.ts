import { Refusal } from '../refusal';
import type { MediaKind } from './records';

const MEGABYTE = 1024 * 1024;

/** A Cloud Function takes and returns at most 32 MB, which is what caps video. */
export const MAX_MEGABYTES: Record<MediaKind, number> = { picture: 25, video: 30, pdf: 10 };

/** The longer side of a picture at full size, in pixels. */
export const FULL_PICTURE_SIDE = 1600;
export const MAX_CARD_BYTES = 40_000;

export function requireAllowedSize(kind: MediaKind, bytes: number): void {
  const megabytes = MAX_MEGABYTES[kind];
  if (bytes > megabytes * MEGABYTE) throw new Refusal('fileTooLarge', { megabytes });
}
