import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SwipeRow } from '../../components/common/SwipeRow';
import { getDatePart } from '../../domain/deadlines/courtClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useProjectWithClient } from '../../hooks/useProjectWithClient';
import { useStyles } from '../../hooks/useStyles';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { formatMoment } from './formatMoment';

function DateTile({ date }) {
  const { formatDate } = useFormatter();
  const styles = useStyles(createStyles);
  return (
    <View aria-hidden style={styles.tile}>
      <AppText
        variant="label"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {formatDate(date, 'monthShort')}
      </AppText>
      <AppText
        variant="subheading"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {Number(date.slice(8))}
      </AppText>
    </View>
  );
}

export function SavedCalculationRow({
  calculation,
  isSelected,
  onPress,
  onDelete,
}) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles(createStyles);
  const { id, title, projectId, resultAt } = calculation;
  const { project } = useProjectWithClient(projectId);

  return (
    <SwipeRow
      itemId={id}
      rightActions={[
        {
          name: 'delete',
          title: t('common.delete'),
          icon: Trash,
          tone: 'danger',
          onPress: onDelete,
        },
      ]}
      onPress={onPress}
      aria-selected={isSelected}
      style={[styles.row, isSelected && styles.selected]}
    >
      <DateTile date={getDatePart(resultAt)} />
      <View style={styles.texts}>
        <AppText variant="bodyBold" numberOfLines={2}>
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {project?.name ?? t('common.deleted.projects')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatMoment(resultAt, 'full', formatter)}
        </AppText>
      </View>
    </SwipeRow>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 12,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    selected: { backgroundColor: colors.primaryTint },
    tile: {
      minWidth: 50,
      alignItems: 'center',
      paddingVertical: 7,
      borderRadius: 14,
      backgroundColor: colors.primaryTint,
    },
    texts: { flex: 1 },
  });
