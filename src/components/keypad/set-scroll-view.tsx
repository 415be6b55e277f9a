import { type ReactElement, useEffect, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps } from 'react-native';

export const SET_HEADER_HEIGHT = 28;
export const SET_ROW_HEIGHT = 52;

/** Shows `rowIndex`, and the following row if there is room, without cutting the top row. */
function getScrollOffset(rowIndex: number, viewportHeight: number): number {
  if (SET_HEADER_HEIGHT + (rowIndex + 1) * SET_ROW_HEIGHT <= viewportHeight) return 0;
  const rowsAboveCount = Math.max(Math.floor(viewportHeight / SET_ROW_HEIGHT) - 2, 0);
  return SET_HEADER_HEIGHT + (rowIndex - rowsAboveCount) * SET_ROW_HEIGHT;
}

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

    scrollRef.current?.scrollTo({ y: getScrollOffset(rowIndex, viewportHeight) });
  }, [rowIndex, viewportHeight]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      {...props}
    />
  );
}
