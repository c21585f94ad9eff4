import { useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

/** Tracks the page of a horizontal ScrollView, which receives scrollViewProps. */
export function usePager(pageWidth) {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);

  function scrollToPage(index, animated) {
    scrollViewRef.current.scrollTo({ x: index * pageWidth, animated });
  }

  function showNextPage() {
    setPageIndex(pageIndex + 1);
    scrollToPage(pageIndex + 1, !isMotionReduced);
  }

  // Only a page at rest counts, so that a scroll in progress cannot undo showNextPage.
  function handleScroll({ nativeEvent: { contentOffset } }) {
    const nearestIndex = Math.round(contentOffset.x / pageWidth);
    if (Math.abs(contentOffset.x - nearestIndex * pageWidth) < 1) {
      setPageIndex(nearestIndex);
    }
  }

  return {
    pageIndex,
    showNextPage,
    scrollViewProps: {
      ref: scrollViewRef,
      horizontal: true,
      pagingEnabled: true,
      showsHorizontalScrollIndicator: false,
      scrollEventThrottle: 16,
      onScroll: handleScroll,
      onContentSizeChange: () => scrollToPage(pageIndex, false),
    },
  };
}
