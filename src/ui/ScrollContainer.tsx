import { createContext, useCallback, useContext, useRef, type ReactNode, type RefObject } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';
import { space } from './theme';

const ScrollIntoViewContext = createContext<(view: View) => void>(() => {});

/** Returns a function that scrolls `view` to the top of the nearest `ScrollContainer`. */
export function useScrollIntoView(): (view: View) => void {
  return useContext(ScrollIntoViewContext);
}

/** A `ScrollView` that supports `useScrollIntoView`, and takes hardware keyboard focus even with no control in it. */
export function ScrollContainer({ children, ...scrollViewProps }: ScrollViewProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null) as RefObject<View>;
  const scrollIntoView = useCallback(
    (view: View) =>
      view.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({ y: Math.max(0, top - space.lg) }),
      ),
    [],
  );
  return (
    <ScrollView
      ref={scrollViewRef}
      innerViewRef={contentRef}
      focusable
      keyboardShouldPersistTaps="handled"
      {...scrollViewProps}
    >
      <ScrollIntoViewContext value={scrollIntoView}>{children}</ScrollIntoViewContext>
    </ScrollView>
  );
}
