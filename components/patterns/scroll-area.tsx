import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  use,
  useCallback,
  useImperativeHandle,
  useRef,
} from 'react';
import { type HostInstance, ScrollView, TextInput, View } from 'react-native';

import { KEYBOARD_SCROLL_PROPS } from '../primitives/keyboard';

export interface ScrollAreaHandle {
  scrollToTop: () => void;
}

type Reveal = (target: HostInstance | null) => void;

/** Room left above a revealed field, for its label. */
const HEADROOM = 48;

const RevealContext = createContext<Reveal>(() => undefined);

/** Scrolls the surrounding area to a view inside it. */
export function useReveal(): Reveal {
  return use(RevealContext);
}

/** The scrolling body of a screen or a sheet, with the gutter and the gap between its children. */
export function ScrollArea({
  locked = false,
  ref,
  children,
}: PropsWithChildren<{ locked?: boolean; ref?: Ref<ScrollAreaHandle> }>): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const viewport = useRef({ top: 0, height: 0 });

  useImperativeHandle(ref, () => ({
    scrollToTop: () => scrollViewRef.current?.scrollTo({ y: 0 }),
  }));

  const reveal = useCallback<Reveal>((target) => {
    if (!content.current || !target || !content.current.contains(target)) return;
    target.measureLayout(content.current, (_left, top, _width, height) => {
      const shown = viewport.current;
      if (top >= shown.top && top + height <= shown.top + shown.height) return;
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - HEADROOM) });
    });
  }, []);

  return (
    <ScrollView
      {...KEYBOARD_SCROLL_PROPS}
      ref={scrollViewRef}
      tabIndex={0}
      scrollEnabled={!locked}
      contentContainerClassName="grow"
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        viewport.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        viewport.current.height = nativeEvent.layout.height;
        // The keyboard shrinks the area, and must not leave the field being typed in behind it.
        reveal(TextInput.State.currentlyFocusedInput?.() ?? null);
      }}
    >
      <View ref={content} collapsable={false} className="grow gap-3 px-5 pb-4">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}
