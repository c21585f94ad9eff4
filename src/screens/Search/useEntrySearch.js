import { useEffect, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { createEntrySearch } from '../../domain/reports/searchEntries';
import { splitSearchTerms } from '../../domain/text/normalizeText';
import { selectEntriesByMonth } from '../../store/entries/entrySelectors';
import { selectProjectSearchTextById } from '../../store/projects/projectSelectors';
import { prepareSearch, searchMonths } from '../../store/reports/searchMonths';

/**
 * Returns `{ query, terms, entries, totals }` of the last finished search, so
 * that results stay on screen while the next one runs, or null without one.
 */
export function useEntrySearch(query) {
  const entriesByMonth = useSelector(selectEntriesByMonth);
  const searchTextById = useSelector(selectProjectSearchTextById);
  const [result, setResult] = useState(null);
  const terms = useMemo(() => splitSearchTerms(query), [query]);
  const search = useMemo(
    () => createEntrySearch(terms, searchTextById),
    [terms, searchTextById],
  );

  useEffect(() => {
    const controller = new AbortController();
    const { signal } = controller;
    if (terms.length === 0) {
      setResult(null);
      prepareSearch(entriesByMonth, signal);
    } else {
      searchMonths(entriesByMonth, search, signal).then(matches => {
        if (!signal.aborted) {
          setResult({ query, terms, ...matches });
        }
      });
    }
    return () => controller.abort();
  }, [entriesByMonth, query, search, terms]);

  return result;
}
