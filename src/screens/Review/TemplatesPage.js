import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Badge } from '../../components/common/Badge';
import { Button } from '../../components/common/Button';
import { EmptyListText } from '../../components/common/EmptyListText';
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
          <EmptyListText>{t('review.templates.noMatches')}</EmptyListText>
        }
      />
    </SheetPage>
  );
}
