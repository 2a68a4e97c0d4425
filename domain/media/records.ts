export const MEDIA_KINDS = ['picture', 'video', 'pdf'] as const;
export type MediaKind = (typeof MEDIA_KINDS)[number];

export type MediaSize = 'card' | 'full';

export interface Rendition {
  contentType: string;
  length: number;
}

export interface MediaFile {
  id: string;
  path: string;
  /** Every folder above the file, so that one query finds all that a folder holds. */
  folders: string[];
  kind: MediaKind;
  full: Rendition;
  /** Only a picture has a card size and a blurhash. */
  card: Rendition | null;
  blurhash: string | null;
  /** False until the last chunk is written. No reader sees the file before that. */
  complete: boolean;
  /** When to look whether a record refers to the file; null once that is settled. */
  reviewAt: Date | null;
}

export interface MediaCollections {
  mediaFiles: MediaFile;
}
