import FileText from 'lucide-react-native/icons/file-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/common/EmptyState';

/** A tablet's second pane while the report has no groups. */
export function NoGroupPane() {
  const { t } = useTranslation();
  return (
    <View style={styles.pane}>
      <EmptyState
        icon={FileText}
        title={t('reports.empty.pane.title')}
        message={t('reports.empty.pane.message')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, justifyContent: 'center', padding: 24 },
});
