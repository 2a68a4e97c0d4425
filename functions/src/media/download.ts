import { pipeline } from 'node:stream/promises';

import type { Request } from 'firebase-functions/https';

import { isPublic } from '@/domain/media/paths';
import { Refusal } from '@/domain/refusal';

import { readChunks } from './chunks';
import { chunkKey, findFile } from './files';
import { opens } from './passes';

type Response = NonNullable<Request['res']>;

export async function sendFile(path: string, request: Request, response: Response): Promise<void> {
  const { query } = request;
  const pass = { expires: Number(query.expires), signature: String(query.signature) };
  if (!isPublic(path) && !opens(path, pass, new Date())) throw new Refusal('forbidden');
  const file = await findFile(path);
  if (!file) throw new Refusal('fileMissing');

  const size = query.size === 'card' && file.card ? 'card' : 'full';
  const { contentType, length } = file[size] ?? file.full;
  const ranges = request.range(length, { combine: true });
  if (ranges === -1) {
    response.status(416).set('Content-Range', `bytes */${length}`).end();
    return;
  }
  // An open-ended range is answered to the end: some players stop where a shortened one does.
  const part = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
  const { start, end } = part ?? { start: 0, end: length - 1 };
  if (part) response.status(206).set('Content-Range', `bytes ${start}-${end}/${length}`);
  response.set({
    'Content-Type': contentType,
    'Content-Length': String(end + 1 - start),
    'Accept-Ranges': 'bytes',
    'Cache-Control': isPublic(path) ? 'public, max-age=31536000, immutable' : 'private, no-store',
    'X-Content-Type-Options': 'nosniff',
  });

  const body = request.method === 'HEAD' ? [] : readChunks(chunkKey(file, size), start, end + 1);
  await pipeline(body, response).catch((error: NodeJS.ErrnoException) => {
    // A player hangs up whenever it seeks.
    if (error.code !== 'ERR_STREAM_PREMATURE_CLOSE') throw error;
  });
}
