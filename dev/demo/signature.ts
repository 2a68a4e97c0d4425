import sharp from 'sharp';

const SCRAWL =
  'M70 70c-30-10-40 25-8 26c-34 4-26 44 10 30c25-10 42-75 26-70c-14 6-14 78 6 70c10-4 14-20 16-28c-2 14-2 32 10 27c22-10 40-72 26-70c-14 4-12 108-2 104c10-6 4-44-8-42c30 8 44-26 54-24c-8 20 0 34 14 18c8-10 12 14 26 4c12-10 16 10 30 0l40-12M60 150c70-12 150-16 230-12';

/** What the pad sends: a PNG data URL of an SVG path, drawn on 350 by 200 points. */
export async function drawnSignature(path = SCRAWL): Promise<string> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1050" height="600" viewBox="0 0 350 200"><path d="${path}" fill="none" stroke="#12211A" stroke-width="2.5" stroke-linecap="round"/></svg>`;
  const png = await sharp(Buffer.from(svg)).png().toBuffer();
  return `data:image/png;base64,${png.toString('base64')}`;
}
