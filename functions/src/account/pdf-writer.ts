import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';

import type { Font } from 'fontkit';

const MARGIN = 56;
const [INK, MUTED, BRAND, LINE] = ['#12211A', '#52635A', '#14774A', '#DFE7E0'];

const STYLES = {
  title: { weight: 'bold', size: 22, color: INK },
  heading: { weight: 'bold', size: 10.5, color: INK },
  accent: { weight: 'bold', size: 10, color: BRAND },
  body: { weight: 'medium', size: 10, color: INK },
  small: { weight: 'medium', size: 8.5, color: MUTED },
} as const;

type Style = keyof typeof STYLES;

/** Manrope would turn `->` into an arrow. pdfkit takes this form too, though its types lack it. */
const AS_TYPED = { liga: false, calt: false } as unknown as PDFKit.Mixins.OpenTypeFeatures[];

/** Writes A4 pages from top to bottom. */
export interface PdfWriter {
  text(text: string, style?: Style): void;
  /** Leaves a gap, and starts a new page unless `needed` points are left on this one. */
  space(gap: number, needed?: number): void;
  rule(): void;
  picture(png: Buffer, size: [width: number, height: number]): void;
  /** Whether a character had to be written as `[U+1F600]`, for want of it in the font. */
  usedCodePoints(): boolean;
  finish(footer: string): Promise<Buffer>;
}

export async function openPdf(info: PDFKit.DocumentInfo, lang: string): Promise<PdfWriter> {
  const [{ default: PDFDocument }, fontkit] = await Promise.all([
    import('pdfkit'),
    import('fontkit'),
  ]);
  const fonts = {
    medium: require.resolve('@expo-google-fonts/manrope/500Medium/Manrope_500Medium.ttf'),
    bold: require.resolve('@expo-google-fonts/manrope/700Bold/Manrope_700Bold.ttf'),
  };
  const font = fontkit.create(await readFile(fonts.medium)) as Font;
  const pdf = new PDFDocument({ size: 'A4', margin: MARGIN, bufferPages: true, info, lang });
  let usedCodePoints = false;

  const printable = (character: string): string => {
    const codePoint = character.codePointAt(0) ?? 0;
    if (character === '\n' || font.hasGlyphForCodePoint(codePoint)) return character;
    if (/\s/.test(character)) return ' ';
    usedCodePoints = true;
    return `[U+${codePoint.toString(16).toUpperCase().padStart(4, '0')}]`;
  };
  const styled = (style: Style): PDFKit.PDFDocument => {
    const { weight, size, color } = STYLES[style];
    return pdf.font(fonts[weight]).fontSize(size).fillColor(color);
  };

  return {
    text(text, style = 'body') {
      const characters = [...text.normalize().replace(/\r\n?/g, '\n')];
      styled(style).text(characters.map(printable).join(''), { features: AS_TYPED, lineGap: 1 });
    },
    space(gap, needed = 48) {
      pdf.y += gap;
      if (pdf.y + needed > pdf.page.maxY()) pdf.addPage();
    },
    rule() {
      pdf
        .moveTo(MARGIN, pdf.y)
        .lineTo(pdf.page.width - MARGIN, pdf.y)
        .stroke(LINE);
    },
    picture(png, size) {
      const top = pdf.y;
      pdf.image(png, MARGIN, top, { fit: size });
      pdf.y = top + size[1];
    },
    usedCodePoints: () => usedCodePoints,
    finish(footer) {
      const { count } = pdf.bufferedPageRange();
      for (let page = 0; page < count; page += 1) {
        const { height } = pdf.switchToPage(page);
        const line = `${footer} · ${page + 1} / ${count}`;
        styled('small').text(line, MARGIN, height - MARGIN + 16, { lineBreak: false });
      }
      pdf.end();
      return buffer(pdf);
    },
  };
}
