import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardRow } from '../../components/common/CardRow';
import { EmptyState } from '../../components/common/EmptyState';
import { ResultList } from '../../components/common/ResultList';
import { SectionLabel } from '../../components/common/SectionLabel';
import { EntryRow } from '../../components/entries/EntryRow';
import { findMatchSpans } from '../../domain/reports/searchEntries';
import { useCountText } from '../../hooks/useCountText';
import { SPACING } from '../../theme/metrics';
import { SummaryCard } from '../Reports/SummaryCard';

// FlashList lays out every item of its data, so a keystroke hands it only the first page.
const PAGE_SIZE = 100;

function MatchRow({ entry, terms }) {
  const spans = useMemo(
    () => findMatchSpans(entry.narrative, terms),
    [entry.narrative, terms],
  );
  return (
    <EntryRow
      entry={entry}
      heading="projectAndDate"
      narrativeLines={0}
      narrativeSpans={spans}
    />
  );
}

function NoMatches({ query, onSearch }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={t('reports.search.noMatchesTitle', { query: query.trim() })}
        message={t('reports.search.noMatchesMessage')}
      >
        <Button
          variant="tint"
          title={t('reports.search.startOver')}
          onPress={() => onSearch('')}
        />
      </EmptyState>
    </Card>
  );
}

/** Memoized, so that a keystroke renders only the search field. */
export const SearchResults = memo(function SearchResults({
  result: { query, terms, entries, totals },
  onSearch,
}) {
  const getCountText = useCountText();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const rows = useMemo(() => entries.slice(0, rowCount), [entries, rowCount]);

  useEffect(() => setRowCount(PAGE_SIZE), [query]);

  return (
    <ResultList
      data={rows}
      onEndReached={() => setRowCount(rows.length + PAGE_SIZE)}
      query={query}
      renderItem={({ item, index }) => (
        <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
          <MatchRow entry={item} terms={terms} />
        </CardRow>
      )}
      ListHeaderComponent={
        entries.length > 0 ? (
          <View aria-live="polite" style={styles.header}>
            <SummaryCard totals={totals} />
            <SectionLabel
              title={getCountText('reports.search.matchCount', entries.length)}
            />
          </View>
        ) : null
      }
      ListEmptyComponent={<NoMatches query={query} onSearch={onSearch} />}
    />
  );
});

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
