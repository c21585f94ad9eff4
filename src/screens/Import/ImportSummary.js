import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { ListRow } from '../../components/common/ListRow';
import { useCountText } from '../../hooks/useCountText';
import { SPACING } from '../../theme/metrics';
import { ImportTotals } from './ImportTotals';

const SKIPPED_STATUSES = ['duplicate', 'error'];

export function ImportSummary({ summary, isUndoing, onUndo }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const { rowCounts } = summary;
  const title = getCountText('importing.summary.title', rowCounts.valid);
  const skippedText = SKIPPED_STATUSES.filter(status => rowCounts[status] > 0)
    .map(status =>
      getCountText(`importing.summary.${status}`, rowCounts[status]),
    )
    .join(' ');

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [summary, title]);

  return (
    <Card style={styles.card}>
      <ListRow
        icon={CircleCheck}
        tone="success"
        title={title}
        titleVariant="subheading"
        subtitle={skippedText}
        style={styles.heading}
      />
      <ImportTotals summary={summary} />
      <Button
        title={t('importing.summary.undo')}
        icon={Undo2}
        variant="neutral"
        size="small"
        isBusy={isUndoing}
        onPress={onUndo}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.gap },
  heading: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
