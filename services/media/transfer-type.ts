import type { OnProgress } from './media-store-type';

export interface Upload {
  url: string;
  headers: Record<string, string>;
  onProgress?: OnProgress;
}

export interface Reply {
  status: number;
  body: string;
}
