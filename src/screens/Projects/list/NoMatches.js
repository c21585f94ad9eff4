import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common/Button';
import { Card } from '../../../components/common/Card';
import { EmptyState } from '../../../components/common/EmptyState';
import { SPACING } from '../../../theme/metrics';

export function NoMatches({ title, message, onClear }) {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <EmptyState icon={SearchX} tone="neutral" title={title} message={message}>
        <Button
          title={t('projects.list.showAll')}
          variant="tint"
          onPress={onClear}
        />
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { marginTop: SPACING.gap } });
