/** How far a mark must reach to be a signature, as a share of the pad's width. */
export const LEAST_SIGNATURE_REACH = 0.06;

export interface Stroke {
  points: { x: number; y: number }[];
}

const spread = (values: number[]): number => Math.max(...values) - Math.min(...values);

/** A blank pad, a dot or a few dots are not one. */
export function isSignature(strokes: readonly Stroke[], padWidth: number): boolean {
  return strokes.some(
    ({ points }) =>
      Math.max(spread(points.map(({ x }) => x)), spread(points.map(({ y }) => y))) >=
      padWidth * LEAST_SIGNATURE_REACH,
  );
}
