import { useScrollToTop } from '@react-navigation/native';
import { type PropsWithChildren, type ReactElement, useRef } from 'react';

import { ScrollArea, type ScrollAreaHandle } from './scroll-area';

/** A `ScrollArea` that scrolls to its top when the user presses the tab that is already selected. */
export function ScreenScrollArea({ children }: PropsWithChildren): ReactElement {
  const scrollAreaRef = useRef<ScrollAreaHandle>(null);
  useScrollToTop(scrollAreaRef);
  return <ScrollArea ref={scrollAreaRef}>{children}</ScrollArea>;
}
