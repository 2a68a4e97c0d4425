import { Refusal } from '@/domain/refusal';

import type { Prepared } from './prepared';

interface Box {
  type: string;
  header: Buffer;
  body: Buffer;
}

/** An MP4 or MOV file is a row of boxes that each state their length, so a cut one shows. */
function boxesIn(bytes: Buffer): Box[] {
  const boxes: Box[] = [];
  for (let rest = bytes; rest.length >= 8;) {
    const stated = rest.readUInt32BE(0);
    const isLong = stated === 1 && rest.length >= 16;
    const header = rest.subarray(0, isLong ? 16 : 8);
    const length = isLong ? Number(rest.readBigUInt64BE(8)) : stated || rest.length;
    if (length < header.length || length > rest.length) throw new Refusal('videoUnreadable');
    const body = rest.subarray(header.length, length);
    boxes.push({ type: header.toString('latin1', 4, 8), header, body });
    rest = rest.subarray(length);
  }
  return boxes;
}

const inside = (boxes: Box[], type: string): Box[] =>
  boxes.filter((box) => box.type === type).flatMap((box) => boxesIn(box.body));

export function prepareVideo(original: Buffer): Prepared {
  const bytes = Buffer.from(original);
  const movie = inside(boxesIn(bytes), 'moov');
  const tracks = inside(movie, 'trak');
  const hasPictureTrack = inside(tracks, 'mdia').some(
    ({ type, body }) => type === 'hdlr' && body.toString('latin1', 8, 12) === 'vide',
  );
  if (!hasPictureTrack) throw new Refusal('videoUnreadable');

  // A phone notes where it filmed. Those boxes become padding, so that no offset moves.
  for (const { type, header, body } of [...movie, ...tracks]) {
    if (type !== 'udta' && type !== 'meta') continue;
    header.write('free', 4, 'latin1');
    body.fill(0);
  }
  const isQuickTime = bytes.toString('latin1', 8, 10) === 'qt';
  return { full: { contentType: isQuickTime ? 'video/quicktime' : 'video/mp4', bytes } };
}
