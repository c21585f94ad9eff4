import { StyleSheet } from 'react-native';
import { SPACING } from '../../theme/metrics';
import { Card } from './Card';
import { EmptyState } from './EmptyState';
import { ExplanationRow } from './ExplanationRow';

/** A card with an icon, a title and a message, centred or, with isCompact, as a row. children are its controls. */
export function MessageCard({ isCompact, message, children, ...headingProps }) {
  if (isCompact) {
    return (
      <Card style={styles.card}>
        <ExplanationRow
          {...headingProps}
          subtitle={message}
          style={styles.row}
        />
        {children}
      </Card>
    );
  }
  return (
    <Card>
      <EmptyState {...headingProps} message={message}>
        {children}
      </EmptyState>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  row: { paddingHorizontal: 0, paddingVertical: 0 },
});
