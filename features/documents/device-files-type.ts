import type { MemberDocument } from '@/domain/account/records';

export type NamedFile = Pick<MemberDocument, 'title' | 'fileUrl' | 'fileKind'>;

/** Hands files to the device's own viewer and share sheet. */
export interface DeviceFiles {
  view(file: NamedFile): Promise<void>;
  share(file: NamedFile): Promise<void>;
  saveJson(title: string, json: string): Promise<void>;
}

export const FILE_TYPES = {
  pdf: { extension: 'pdf', mimeType: 'application/pdf' },
  picture: { extension: 'jpg', mimeType: 'image/jpeg' },
  json: { extension: 'json', mimeType: 'application/json' },
};

/** A title such as `Invoice 01/2027` must not read as a folder, nor as part of a link. */
export function fileName(title: string, kind: keyof typeof FILE_TYPES): string {
  const safe = title.replace(/[^\w\u00c0-\u024f -]+/g, '-');
  return `${safe}.${FILE_TYPES[kind].extension}`;
}
