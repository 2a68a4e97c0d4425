import type { Reply, Upload } from './transfer-type';

const TIMEOUT_MS = 300_000;

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function lengthOf(uri: string): Promise<number> {
  return (await blobAt(uri)).size;
}

/** `fetch` cannot report an upload's progress. */
export async function upload(uri: string, { url, headers, onProgress }: Upload): Promise<Reply> {
  const body = await blobAt(uri);
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = TIMEOUT_MS;
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.ontimeout = reject;
    request.send(body);
  });
}
