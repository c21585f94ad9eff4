import { useEffect, useRef } from 'react';
import { VirtualList } from './VirtualList';

/** A VirtualList of the matches of query, which returns to its top when query changes. */
export function ResultList({ query, ...listProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <VirtualList ref={listRef} keyboardDismissMode="on-drag" {...listProps} />
  );
}
