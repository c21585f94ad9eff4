import Plus from 'lucide-react-native/icons/plus';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { CardRow } from '../../components/common/CardRow';
import { IconButton } from '../../components/common/IconButton';
import { ListSearch } from '../../components/common/ListSearch';
import { ResultList } from '../../components/common/ResultList';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { BUILT_IN_TRIGGER_WORDS } from '../../domain/triggerWords/builtInTriggerWords';
import { findOverriddenBuiltIn } from '../../domain/triggerWords/overrides';
import { searchTriggerWords } from '../../domain/triggerWords/searchTriggerWords';
import { useLayout } from '../../hooks/useLayout';
import { selectCustomTriggerWords } from '../../store/triggerWords/triggerWordSelectors';
import { AddWordCard } from './AddWordCard';
import { TriggerWordRow } from './TriggerWordRow';

/** Returns a heading item and one item for each word, or nothing for an empty group. */
function listGroupItems(groupName, triggerWords) {
  const count = triggerWords.length;
  const rows = triggerWords.map((triggerWord, index) => ({
    type: 'row',
    id: triggerWord.id,
    triggerWord,
    isFirst: index === 0,
    isLast: index === count - 1,
  }));
  return count > 0 ? [{ type: 'heading', id: groupName, count }, ...rows] : [];
}

const TriggerWordResults = memo(function TriggerWordResults({
  query,
  selectedId,
  onOpen,
  onDelete,
}) {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const customWords = useSelector(selectCustomTriggerWords);
  const items = useMemo(
    () => [
      ...listGroupItems('custom', searchTriggerWords(customWords, query)),
      ...listGroupItems(
        'builtIn',
        searchTriggerWords(BUILT_IN_TRIGGER_WORDS, query),
      ),
    ],
    [customWords, query],
  );
  const overriddenWords = useMemo(
    () => new Set(customWords.map(({ word }) => findOverriddenBuiltIn(word))),
    [customWords],
  );
  // On a tablet the second pane holds the introduction.
  const showsIntro = customWords.length === 0 && query === '' && !hasTwoPanes;
  const addWord = () => onOpen({});

  function renderItem({ item }) {
    if (item.type === 'heading') {
      return (
        <SectionLabel
          title={t(`triggerWords.groups.${item.id}`, { count: item.count })}
          style={styles.heading}
        />
      );
    }
    return (
      <CardRow isFirst={item.isFirst} isLast={item.isLast}>
        <TriggerWordRow
          triggerWord={item.triggerWord}
          isOverridden={overriddenWords.has(item.triggerWord)}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
          onDelete={onDelete}
        />
      </CardRow>
    );
  }

  return (
    <ResultList
      query={query}
      data={items}
      getItemType={item => item.type}
      renderItem={renderItem}
      ListHeaderComponent={
        showsIntro ? (
          <AddWordCard kind="intro" onAdd={addWord} style={styles.card} />
        ) : null
      }
      ListEmptyComponent={
        <AddWordCard kind="noMatches" onAdd={addWord} style={styles.card} />
      }
    />
  );
});

export function TriggerWordList({ selectedId, onOpen, onDelete, onBack }) {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader
        title={t('triggerWords.title')}
        onBack={onBack}
        actions={
          <IconButton
            icon={Plus}
            variant="primary"
            label={t('triggerWords.add')}
            onPress={() => onOpen({})}
          />
        }
      />
      <ListSearch
        placeholder={t('triggerWords.search')}
        Results={TriggerWordResults}
        selectedId={selectedId}
        onOpen={onOpen}
        onDelete={onDelete}
      />
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16 },
  card: { marginTop: 8 },
});
