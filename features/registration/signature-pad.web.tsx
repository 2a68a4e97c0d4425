import { type ReactElement, useEffect, useEffectEvent, useRef } from 'react';
import Pad from 'signature_pad';

import { PEN, type SignaturePadProps } from './signature-pad-props';

/** Canvas pixels to a point: sharp on a phone's screen, and in the PDF from any screen. */
const RESOLUTION = 3;

export function SignaturePad({ label, startWith, onStroke }: SignaturePadProps): ReactElement {
  const element = useRef<HTMLCanvasElement>(null);
  const report = useEffectEvent(onStroke);

  useEffect(() => {
    const canvas = element.current;
    if (!canvas) return;
    const pad = new Pad(canvas, PEN);
    const fit = (): void => {
      // A tab in the background has no size.
      if (canvas.clientWidth === 0 || canvas.width === canvas.clientWidth * RESOLUTION) return;
      canvas.width = canvas.clientWidth * RESOLUTION;
      canvas.height = canvas.clientHeight * RESOLUTION;
      canvas.getContext('2d')?.scale(RESOLUTION, RESOLUTION);
      pad.redraw();
    };
    fit();
    if (startWith) void pad.fromDataURL(startWith, { ratio: RESOLUTION });
    pad.addEventListener('endStroke', () => report(pad.toDataURL(), pad.toData()));

    const resizing = new ResizeObserver(fit);
    resizing.observe(canvas);
    return () => {
      resizing.disconnect();
      pad.off();
    };
  }, [startWith]);

  return (
    <canvas
      ref={element}
      role="img"
      aria-label={label}
      className="h-full w-full cursor-crosshair"
    />
  );
}
