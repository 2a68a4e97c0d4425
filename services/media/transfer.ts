import { File } from 'expo-file-system';

import type { Reply, Upload } from './transfer-type';

export async function lengthOf(uri: string): Promise<number> {
  return new File(uri).size;
}

export function upload(uri: string, { url, headers, onProgress }: Upload): Promise<Reply> {
  return new File(uri).upload(url, {
    httpMethod: 'PUT',
    headers,
    // A background session would wait in silence for a lost connection, where we offer Retry.
    sessionType: 'foreground',
    onProgress: ({ bytesSent, totalBytes }) => onProgress?.(bytesSent / totalBytes),
  });
}
