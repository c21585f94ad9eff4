import { StyleSheet } from 'react-native';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { ExplanationRow } from '../../components/common/ExplanationRow';
import { SPACING } from '../../theme/metrics';

/** One action of the Backup screen, large when it is the main one. children are its controls. */
export function BackupCard({ isMainAction, icon, title, message, children }) {
  if (isMainAction) {
    return (
      <Card>
        <EmptyState icon={icon} title={title} message={message}>
          {children}
        </EmptyState>
      </Card>
    );
  }
  return (
    <Card style={styles.card}>
      <ExplanationRow
        icon={icon}
        title={title}
        subtitle={message}
        style={styles.row}
      />
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap, padding: 24 },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
