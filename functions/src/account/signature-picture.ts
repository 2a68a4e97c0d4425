import { LEAST_SIGNATURE_REACH } from '@/domain/account/signature';
import { Refusal } from '@/domain/refusal';

const MOST_PIXELS = 8_000_000;
const SIDE = 1000;
const PALEST_INK = 200;
/** The app measures the finger's path, and the ink ends a little short of that. */
const LEEWAY = 0.5;

/** How many columns have ink in them, or rows if those are more. */
function reachOf(greys: Buffer, width: number): number {
  const columns = new Set<number>();
  const rows = new Set<number>();
  greys.forEach((grey, index) => {
    if (grey > PALEST_INK) return;
    columns.add(index % width);
    rows.add(Math.floor(index / width));
  });
  return Math.max(columns.size, rows.size);
}

/** A flat PNG on white, encoded afresh: pdfkit crashes on a corrupt one. */
export async function signaturePicture(dataUrl: string): Promise<Buffer> {
  const { default: sharp } = await import('sharp');
  const drawn = Buffer.from(dataUrl.slice(dataUrl.indexOf(',') + 1), 'base64');
  const { data, info } = await sharp(drawn, { limitInputPixels: MOST_PIXELS })
    .flatten({ background: 'white' })
    .resize(SIDE, SIDE, { fit: 'inside' })
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => Promise.reject(new Refusal('signatureUnreadable')));

  const hasPaper = data.some((grey) => grey > PALEST_INK);
  if (!hasPaper || reachOf(data, info.width) < SIDE * LEAST_SIGNATURE_REACH * LEEWAY)
    throw new Refusal('signatureMissing');
  return sharp(data, { raw: { width: info.width, height: info.height, channels: 1 } })
    .png()
    .toBuffer();
}
