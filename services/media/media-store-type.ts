import type { MediaKind, MediaSize } from '@/domain/media/records';

/** A file on this device. */
export interface LocalFile {
  uri: string;
  kind: MediaKind;
}

/** Told the share that has been sent, from 0 to 1. */
export type OnProgress = (share: number) => void;

/** Paths are laid out in `domain/media/paths.ts`. A failure rejects with a `Refusal`. */
export interface MediaStore {
  put(path: string, file: LocalFile, onProgress?: OnProgress): Promise<void>;
  /** A private file's link lasts only minutes, so ask for it when it is needed. */
  getUrl(path: string, size?: MediaSize): Promise<string>;
  remove(path: string): Promise<void>;
}
