import { useCallback, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { SearchField } from './SearchField';

/**
 * A search field above Results, a memoized component that receives query,
 * onClear and resultsProps. A keystroke renders only the field, and Results
 * follows without blocking the next one.
 */
export function ListSearch({ placeholder, Results, ...resultsProps }) {
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const clearQuery = useCallback(() => setQuery(''), []);
  return (
    <>
      <SearchField
        value={query}
        onChangeText={setQuery}
        placeholder={placeholder}
        style={styles.search}
      />
      <Results query={deferredQuery} onClear={clearQuery} {...resultsProps} />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.screen, paddingBottom: 2 },
});
