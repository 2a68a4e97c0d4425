import { randomBytes } from 'node:crypto';

import sharp from 'sharp';

const CORNERS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255], white: [255, 255, 255] };
export const UPRIGHT = Object.keys(CORNERS);

/** How a camera stores the pixels for each EXIF orientation: mirrored or not, then turned. */
const AS_STORED = [
  [false, 0],
  [true, 0],
  [false, 180],
  [true, 180],
  [true, 270],
  [false, 270],
  [true, 90],
  [false, 90],
] as const;

/** A landscape photo with four coloured corners and a GPS position, as a phone would save it. */
export async function cameraPhoto({ orientation = 6, width = 400 } = {}) {
  const [mirrored, angle] = AS_STORED[orientation - 1];
  const upright = await sharp(Buffer.from(Object.values(CORNERS).flat()), {
    raw: { width: 2, height: 2, channels: 3 },
  })
    .resize(width, width * 0.75, { kernel: 'nearest', fit: 'fill' })
    .flop(mirrored)
    .png()
    .toBuffer();
  return sharp(upright)
    .rotate(angle)
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '41/1 0/1 30/1' } })
    .withMetadata({ orientation })
    .jpeg()
    .toBuffer();
}

/** The colours of a picture's corners in reading order, by its pixels alone. */
export async function cornersOf(bytes) {
  const pixels = await sharp(bytes).resize(4, 4, { fit: 'fill' }).removeAlpha().raw().toBuffer();
  return [0, 3, 12, 15].map((pixel) =>
    UPRIGHT.find((name) =>
      CORNERS[name].every((level, channel) => Math.abs(level - pixels[pixel * 3 + channel]) < 60),
    ),
  );
}

/** The hardest picture there is to compress. */
export function noise(side) {
  const raw = { width: side, height: side, channels: 3 } as const;
  return sharp(randomBytes(side * side * 3), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer();
}
