import { type PropsWithChildren, type ReactElement } from 'react';
import { Host } from 'react-native-portalize';

import { DialogHost } from './dialog';
import { Coverable } from './overlay';
import { useOverlays } from './overlay-stack';
import { ToastHost } from './toast';

function Underneath({ children }: PropsWithChildren): ReactElement {
  return <Coverable covered={useOverlays(({ open }) => open.length > 0)}>{children}</Coverable>;
}

/** Where sheets, dialogs and toasts are drawn. */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  return (
    <>
      <Host>
        <Underneath>{children}</Underneath>
        <DialogHost />
      </Host>
      <ToastHost />
    </>
  );
}
