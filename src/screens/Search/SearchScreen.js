import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LoadingState } from '../../components/common/LoadingState';
import { Screen } from '../../components/common/Screen';
import { SearchField } from '../../components/common/SearchField';
import { SPACING } from '../../theme/metrics';
import { SearchPrompt } from './SearchPrompt';
import { SearchResults } from './SearchResults';
import { useEntrySearch } from './useEntrySearch';

const MAX_QUERY_LENGTH = 200;

function SearchContent({ query, onSearch }) {
  const { t } = useTranslation();
  const result = useEntrySearch(query);
  if (query.trim() === '') {
    return <SearchPrompt onSearch={onSearch} />;
  }
  return result ? (
    <SearchResults result={result} onSearch={onSearch} />
  ) : (
    <LoadingState message={t('reports.search.searching')} />
  );
}

export function SearchScreen({ navigation }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  return (
    <Screen title={t('reports.search.title')} onBack={navigation.goBack}>
      <SearchField
        autoFocus
        value={query}
        onChangeText={setQuery}
        placeholder={t('reports.search.placeholder')}
        maxLength={MAX_QUERY_LENGTH}
        style={styles.field}
      />
      <SearchContent query={query} onSearch={setQuery} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.gap },
});
