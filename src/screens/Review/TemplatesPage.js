import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { SheetList } from '../../components/common/SheetList';
import { SheetPage } from '../../components/common/SheetPage';
import { searchTriggerWords } from '../../domain/triggerWords/searchTriggerWords';
import { selectTriggerWords } from '../../store/triggerWords/triggerWordSelectors';

export function TemplatesPage({ onSelect, onManage, onBack }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const triggerWords = useSelector(selectTriggerWords);

  return (
    <SheetPage
      title={t('review.templates.title')}
      onBack={onBack}
      isScrollable={false}
      action={
        <Button
          title={t('review.templates.manage')}
          variant="plain"
          size="link"
          onPress={onManage}
        />
      }
    >
      <SheetList
        search={{
          value: query,
          onChangeText: setQuery,
          placeholder: t('review.templates.search'),
        }}
        data={searchTriggerWords(triggerWords, query)}
        renderItem={({ item }) => (
          <ListRow
            title={item.expansion}
            titleVariant="body"
            trailing={<Badge tone="primary" title={`;${item.word}`} />}
            onPress={() => onSelect(item)}
          />
        )}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {t('review.templates.noMatches')}
          </AppText>
        }
      />
    </SheetPage>
  );
}

const styles = StyleSheet.create({ empty: { padding: 32 } });
