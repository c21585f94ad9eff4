import mapValues from 'lodash-es/mapValues';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { SplitBar } from '../../components/common/SplitBar';
import { Touchable } from '../../components/common/Touchable';
import { ClientAvatar } from '../../components/projects/ClientAvatar';
import { formatHours } from '../../domain/entries/hours';
import { useLayout } from '../../hooks/useLayout';
import { useStyles } from '../../hooks/useStyles';
import { useGroupIdentity } from './useGroupIdentity';
import { useReportText } from './useReportText';

/** A client, project or date with its totals. fullValue is the total that fills its bar. */
export function GroupRow({
  groupBy,
  group: { id, totals },
  fullValue,
  isSelected,
  onOpen,
}) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { isStacked } = useLayout();
  const { describeTotals } = useReportText();
  const { title, subtitle, client } = useGroupIdentity(groupBy, id);
  const hours = mapValues(totals, formatHours);

  return (
    <Touchable
      label={[title, subtitle, describeTotals(totals)]
        .filter(Boolean)
        .join(', ')}
      accessibilityHint={t('reports.groupHint')}
      aria-selected={isSelected}
      onPress={() => onOpen(id)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {groupBy !== 'date' && !isStacked && <ClientAvatar client={client} />}
      <View style={styles.fill}>
        <View style={styles.line}>
          <AppText variant="bodyBold" numberOfLines={2} style={styles.fill}>
            {title}
          </AppText>
          <AppText variant="bodyBold" isTabular>
            {hours.total}
          </AppText>
        </View>
        {Boolean(subtitle) && (
          <AppText
            variant="small"
            color="textSecondary"
            numberOfLines={isStacked ? 2 : 1}
          >
            {subtitle}
          </AppText>
        )}
        <SplitBar
          billable={totals.billable}
          nonBillable={totals.nonBillable}
          fullValue={fullValue}
          style={styles.bar}
        />
        <AppText variant="small" color="textSecondary">
          {t('common.totalsSplit', hours)}
        </AppText>
      </View>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: 16,
      paddingVertical: 12,
    },
    selected: { backgroundColor: colors.primaryTint },
    line: { flexDirection: 'row', gap: 10 },
    fill: { flex: 1 },
    bar: { marginTop: 4, marginBottom: 6 },
  });
