import { encode } from 'blurhash';
import type { Sharp } from 'sharp';

import { FULL_PICTURE_SIDE, MAX_CARD_BYTES } from '@/domain/media/limits';
import { Refusal } from '@/domain/refusal';

import type { Prepared } from './prepared';

const FORMATS = ['jpeg', 'png', 'webp'];
const MAX_PIXELS = 110_000_000;
const CARD = { side: 560, quality: 72 };

const within = (picture: Sharp, side: number): Sharp =>
  picture.clone().resize(side, side, { fit: 'inside', withoutEnlargement: true });

/** Bare upright pixels, so that nothing else of the original, such as its position, goes along. */
async function decode(bytes: Buffer): Promise<Sharp> {
  const { default: sharp } = await import('sharp');
  try {
    const original = sharp(bytes, { limitInputPixels: MAX_PIXELS, autoOrient: true });
    const { format } = await original.metadata();
    if (!FORMATS.includes(format)) throw new Error(`A picture cannot be ${format}.`);
    const { data, info } = await within(original, FULL_PICTURE_SIDE)
      .flatten({ background: 'white' })
      .raw()
      .toBuffer({ resolveWithObject: true });
    const { width, height, channels } = info;
    return sharp(data, { raw: { width, height, channels } });
  } catch {
    throw new Refusal('pictureUnreadable');
  }
}

/** A busy picture gives up some quality and size at each try, until it fits the budget. */
async function cardOf(picture: Sharp, { side, quality } = CARD): Promise<Buffer> {
  const bytes = await within(picture, side).webp({ quality }).toBuffer();
  if (bytes.length <= MAX_CARD_BYTES) return bytes;
  return cardOf(picture, { side: Math.round(side * 0.92), quality: Math.max(35, quality - 10) });
}

async function blurhashOf(picture: Sharp): Promise<string> {
  const { data, info } = await within(picture, 32)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return encode(new Uint8ClampedArray(data), info.width, info.height, 4, 3);
}

export async function preparePicture(bytes: Buffer): Promise<Prepared> {
  const picture = await decode(bytes);
  const [full, card, blurhash] = await Promise.all([
    picture.clone().jpeg({ quality: 80, progressive: true }).toBuffer(),
    cardOf(picture),
    blurhashOf(picture),
  ]);
  return {
    full: { contentType: 'image/jpeg', bytes: full },
    card: { contentType: 'image/webp', bytes: card },
    blurhash,
  };
}
