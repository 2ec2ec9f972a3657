import { useRef, useState } from "react";

const SCROLL_EVENT_INTERVAL_MS = 50;
/** Overflow up to this size is the content's own padding. */
const OVERFLOW_TOLERANCE = 8;

/** Reports whether the ScrollView that receives `scrollProps` clips content at each edge. */
const useScrollOverflow = () => {
  const geometryRef = useRef({ offset: 0, contentHeight: 0, viewportHeight: Infinity });
  const [isClippedAtTop, setIsClippedAtTop] = useState(false);
  const [isClippedAtBottom, setIsClippedAtBottom] = useState(false);

  const updateGeometry = (changes) => {
    const { offset, contentHeight, viewportHeight } = Object.assign(geometryRef.current, changes);
    setIsClippedAtTop(offset > OVERFLOW_TOLERANCE);
    setIsClippedAtBottom(contentHeight - viewportHeight - offset > OVERFLOW_TOLERANCE);
  };

  return {
    isClippedAtTop,
    isClippedAtBottom,
    scrollProps: {
      // Lets a keyboard scroll content that has no control in it.
      tabIndex: isClippedAtTop || isClippedAtBottom ? 0 : undefined,
      scrollEventThrottle: SCROLL_EVENT_INTERVAL_MS,
      onScroll: ({ nativeEvent }) => updateGeometry({ offset: nativeEvent.contentOffset.y }),
      onLayout: ({ nativeEvent }) => updateGeometry({ viewportHeight: nativeEvent.layout.height }),
      onContentSizeChange: (_, contentHeight) => updateGeometry({ contentHeight }),
    },
  };
};

export default useScrollOverflow;
