import { useCallback, useRef, useState } from "react";

/** Scrolling down to within this distance of the end pins the list to it. */
const PIN_DISTANCE = 48;
/** Scroll offsets and content sizes are rounded differently. */
const ROUNDING_TOLERANCE = 2;
/** `isNearStart` holds within this many list heights of the start. */
const NEAR_START_THRESHOLD = 2;

/**
 * Keeps a FlashList at its end while its content or size changes, until the user scrolls up.
 * FlashList's `autoscrollToBottomThreshold` loses the end when many rows arrive at once, and does
 * not report its state. Spread `listProps` onto the list.
 */
const useStickyScroll = ({ isInitiallyAtEnd }) => {
  const listRef = useRef(null);
  const [isAtEnd, setIsAtEnd] = useState(isInitiallyAtEnd);
  const [isNearStart, setIsNearStart] = useState(false);
  const positionRef = useRef({ isAtEnd: isInitiallyAtEnd, offset: 0, maxOffset: 0 });

  const updateIsAtEnd = useCallback((value) => {
    positionRef.current.isAtEnd = value;
    setIsAtEnd(value);
  }, []);

  const updateIsNearStart = useCallback(() => {
    const list = listRef.current;
    setIsNearStart(
      list.getAbsoluteLastScrollOffset() < NEAR_START_THRESHOLD * list.getWindowSize().height,
    );
  }, []);

  const keepAtEnd = useCallback(() => {
    if (!positionRef.current.isAtEnd) return;
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }, []);

  const scrollToEnd = useCallback(() => {
    updateIsAtEnd(true);
    keepAtEnd();
  }, [keepAtEnd, updateIsAtEnd]);

  const handleScroll = useCallback(
    ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
      // react-native-web repeats the last event from a timer, even after the list has unmounted.
      if (!listRef.current) return;
      const distance = contentSize.height - layoutMeasurement.height - contentOffset.y;
      const offsetChange = contentOffset.y - positionRef.current.offset;
      positionRef.current.offset = contentOffset.y;
      if (distance <= (offsetChange > 0 ? PIN_DISTANCE : ROUNDING_TOLERANCE)) updateIsAtEnd(true);
      else if (offsetChange < 0) updateIsAtEnd(false);
      updateIsNearStart();
    },
    [updateIsAtEnd, updateIsNearStart],
  );

  const handleLayoutCommit = useCallback(() => {
    updateIsNearStart();
    const list = listRef.current;
    const maxOffset =
      list.getFirstItemOffset() +
      list.getChildContainerDimensions().height -
      list.getWindowSize().height;
    if (maxOffset === positionRef.current.maxOffset) return;
    positionRef.current.maxOffset = maxOffset;
    // Content that fits produces no scroll event.
    if (maxOffset <= 0) updateIsAtEnd(true);
    keepAtEnd();
  }, [keepAtEnd, updateIsAtEnd, updateIsNearStart]);

  return {
    isAtEnd,
    isNearStart,
    scrollToEnd,
    listProps: {
      ref: listRef,
      scrollEventThrottle: 1,
      onScroll: handleScroll,
      onCommitLayoutEffect: handleLayoutCommit,
      onContentSizeChange: keepAtEnd,
    },
  };
};

export default useStickyScroll;
