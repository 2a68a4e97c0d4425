import { PALETTES } from '@/constants/tokens';
import type { Stroke } from '@/domain/account/signature';

/** Dark ink on white in both themes, as it will be in the PDF. */
export const PEN = { penColor: PALETTES.light.ink, minWidth: 1, maxWidth: 2.5 };

export interface SignaturePadProps {
  label: string;
  /** A picture to go on from, or empty. */
  startWith: string;
  /** While this is true the page must not scroll. A browser sees to that by itself. */
  onDrawing: (drawing: boolean) => void;
  /** After each stroke: the whole pad as a PNG data URL, and the strokes drawn since it appeared. */
  onStroke: (picture: string, strokes: Stroke[]) => void;
}
