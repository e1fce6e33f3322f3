import { useMemo, useRef } from 'react';
import type { LayoutRectangle, ScrollViewProps } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

interface RowScrolling {
  scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onScroll'> & {
    ref: (scrollView: KeyboardAwareScrollViewRef | null) => void;
  };
  /** `row` is relative to the scroll view's content, and defaults to the last revealed row. */
  revealRow: (row?: LayoutRectangle) => void;
}

/** Keeps the active row above the keypad, which keyboard avoidance does not know about. */
export function useRowScrolling(): RowScrolling {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });
  const rowRef = useRef<LayoutRectangle>(null);

  return useMemo<RowScrolling>(() => {
    function revealRow(row = rowRef.current): void {
      rowRef.current = row;
      const { offset, height } = viewportRef.current;
      if (!row || height === 0) return;
      const y = Math.min(row.y, Math.max(offset, row.y + row.height - height));
      if (y === offset) return;
      viewportRef.current.offset = y;
      scrollViewRef.current?.scrollTo({ y, animated: false });
    }

    return {
      revealRow,
      scrollViewProps: {
        ref(scrollView) {
          scrollViewRef.current = scrollView;
        },
        onScroll({ nativeEvent }) {
          viewportRef.current.offset = nativeEvent.contentOffset.y;
        },
        onLayout({ nativeEvent: { layout } }) {
          const previousHeight = viewportRef.current.height;
          const isKeypadClosing = previousHeight > 0 && layout.height > previousHeight;
          viewportRef.current.height = layout.height;
          if (isKeypadClosing) rowRef.current = null;
          else revealRow();
        },
      },
    };
  }, []);
}
