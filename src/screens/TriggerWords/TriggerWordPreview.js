import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import {
  BillableBadge,
  DurationBadge,
} from '../../components/entries/FieldBadges';
import { useTheme } from '../../context/ThemeContext';
import { roundUpDuration } from '../../domain/entries/hours';
import { selectSettings } from '../../store/settings/settingsSlice';

const MAX_LINE_COUNT = 4;

/** Shows what typing a word puts in an entry. */
export function TriggerWordPreview({ triggerWord }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { roundingMin } = useSelector(selectSettings);
  const { word, expansion, defaultBillable, defaultDurationMin } = triggerWord;
  const hasDuration = defaultDurationMin > 0;
  const hasBillable = defaultBillable !== null;

  return (
    <Card testID="trigger-word-preview" style={styles.card}>
      <AppText variant="label" color="textSecondary">
        {t('triggerWords.preview.title')}
      </AppText>
      <View style={styles.wordLine}>
        <AppText variant="heading" color="primary" numberOfLines={1}>
          ;{word || '…'}
        </AppText>
        {word !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {t('triggerWords.preview.spoken', { word })}
          </AppText>
        )}
      </View>
      <View style={styles.result}>
        <CornerDownRight size={18} color={colors.textSecondary} />
        <View style={styles.entry}>
          <AppText
            color={expansion ? 'text' : 'textSecondary'}
            numberOfLines={MAX_LINE_COUNT}
          >
            {expansion || t('triggerWords.preview.emptyExpansion')}
          </AppText>
          {(hasDuration || hasBillable) && (
            <View style={styles.badges}>
              {hasDuration && (
                <DurationBadge
                  durationMin={roundUpDuration(defaultDurationMin, roundingMin)}
                />
              )}
              {hasBillable && <BillableBadge isBillable={defaultBillable} />}
            </View>
          )}
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6 },
  wordLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 8,
  },
  result: { flexDirection: 'row', gap: 8 },
  entry: { flex: 1, gap: 8 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
