import { useDeferredValue, useEffect, useRef, useState } from 'react';

/**
 * The state of a search field above a list. Filter by deferredQuery, so that
 * typing never waits for rows. The list with listRef returns to its first match.
 */
export function useListSearch() {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [deferredQuery]);

  return { query, setQuery, deferredQuery, listRef };
}
