import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Copy from 'lucide-react-native/icons/copy';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconTile } from '../../components/common/IconTile';
import { Touchable } from '../../components/common/Touchable';
import { useFormatter } from '../../hooks/useFormatter';
import { useLayout } from '../../hooks/useLayout';
import { describeRow } from './describeRow';

const STATUS_STYLES = {
  valid: { icon: Check, tone: 'success', color: 'success' },
  duplicate: { icon: Copy, tone: 'neutral', color: 'textSecondary' },
  error: { icon: CircleAlert, tone: 'danger', color: 'danger' },
};

export const PreviewRow = memo(function PreviewRow({ row, onPress }) {
  const { t } = useTranslation();
  const { formatDate, formatCount } = useFormatter();
  const { isStacked } = useLayout();
  const { icon, tone, color } = STATUS_STYLES[row.status];
  const { title, subtitle, detail, hours, billableText, reason } = describeRow(
    row,
    date => formatDate(date, 'shortWithYear'),
  );
  const statusText = t(`importing.status.${row.status}`, {
    line: formatCount(row.lineNumber),
  });
  const hoursText = hours && t('log.hoursLabel', { hours });
  const label = [
    statusText,
    title,
    subtitle,
    hoursText,
    billableText,
    detail,
    reason,
  ]
    .filter(Boolean)
    .join(', ');

  return (
    <Touchable
      label={label}
      accessibilityHint={t('importing.rowHint')}
      onPress={() => onPress(row)}
      style={styles.row}
    >
      {!isStacked && <IconTile icon={icon} tone={tone} />}
      <View style={styles.content}>
        <View style={!isStacked && styles.columns}>
          <View style={!isStacked && styles.content}>
            <AppText variant="tiny" color={color}>
              {statusText}
            </AppText>
            {Boolean(title) && (
              <AppText variant="bodyBold" numberOfLines={2}>
                {title}
              </AppText>
            )}
          </View>
          {Boolean(hours) && (
            <View style={isStacked ? styles.stackedHours : styles.hours}>
              <AppText variant="subheading" isTabular>
                {hours}
              </AppText>
              <AppText
                variant="tiny"
                color={row.record.billable ? 'primary' : 'textSecondary'}
              >
                {billableText}
              </AppText>
            </View>
          )}
        </View>
        {Boolean(subtitle) && (
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {Boolean(reason) && <AppText variant="captionBold">{reason}</AppText>}
        {Boolean(detail) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {detail}
          </AppText>
        )}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
  },
  content: { flex: 1, gap: 1 },
  columns: { flexDirection: 'row', gap: 10 },
  hours: { alignItems: 'flex-end' },
  stackedHours: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
});
