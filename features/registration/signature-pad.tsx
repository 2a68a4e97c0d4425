import { type ReactElement, useRef } from 'react';
import SignatureCanvas, { type SignatureViewRef } from 'react-native-signature-canvas';

import type { Stroke } from '@/domain/account/signature';

import { PEN, type SignaturePadProps } from './signature-pad-props';

/** The frame and the buttons are ours, so the web view shows the bare canvas. */
const BARE_CANVAS = `
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas {
    border: none;
    box-shadow: none;
  }
  .m-signature-pad--footer { display: none; }
`;

/** The canvas lives in a web view and answers by message: first the strokes, then the picture. */
export function SignaturePad({
  label,
  startWith,
  onDrawing,
  onStroke,
}: SignaturePadProps): ReactElement {
  const canvas = useRef<SignatureViewRef>(null);
  const strokes = useRef<Stroke[]>([]);
  return (
    <SignatureCanvas
      {...PEN}
      ref={canvas}
      dataURL={startWith}
      webStyle={BARE_CANVAS}
      webviewProps={{ accessibilityLabel: label }}
      nestedScrollEnabled
      onBegin={() => onDrawing(true)}
      onEnd={() => {
        onDrawing(false);
        canvas.current?.getData();
      }}
      onGetData={(json) => {
        strokes.current = JSON.parse(json);
        canvas.current?.readSignature();
      }}
      onOK={(picture) => onStroke(picture, strokes.current)}
    />
  );
}
