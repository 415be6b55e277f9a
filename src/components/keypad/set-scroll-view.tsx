import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const SET_HEADER_HEIGHT = 28;
export const SET_ROW_HEIGHT = 52;

interface SetScrollViewProps extends ScrollViewProps {
  /** The row to keep in view, or -1 for none. */
  rowIndex: number;
}

/** Scrolls content that starts with a set table. */
export function SetScrollView({ rowIndex, ...props }: SetScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const [viewportHeight, setViewportHeight] = useState(0);

  useEffect(() => {
    if (rowIndex === -1 || viewportHeight === 0) return;
    const rowTop = SET_HEADER_HEIGHT + rowIndex * SET_ROW_HEIGHT;
    // Also shows the following row if there is room for it.
    const offset = Math.min(rowTop + 2 * SET_ROW_HEIGHT - viewportHeight, rowTop);
    scrollRef.current?.scrollTo({ y: Math.max(offset, 0) });
  }, [rowIndex, viewportHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
