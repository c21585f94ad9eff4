import { useNavigation } from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { ScrollContent } from '../../../components/common/ScrollContent';

/** What the tab shows before the first project or client exists. */
export function EmptyList({ addTitle, onAdd, ...emptyStateProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <Card>
        <EmptyState {...emptyStateProps}>
          <Button title={addTitle} icon={Plus} onPress={onAdd} />
          <Button
            title={t('projects.list.import')}
            icon={ClipboardPaste}
            variant="tint"
            onPress={() => navigation.navigate('Import')}
          />
        </EmptyState>
      </Card>
    </ScrollContent>
  );
}
