import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { BadgeRow } from '../../components/common/BadgeRow';
import { Card } from '../../components/common/Card';
import {
  BillableBadge,
  DurationBadge,
} from '../../components/entries/FieldBadges';
import { ExampleResult } from '../../components/examples/ExampleResult';
import { roundUpDuration } from '../../domain/entries/hours';
import { selectSettings } from '../../store/settings/settingsSlice';

const MAX_LINE_COUNT = 4;

/** Shows what typing a word puts in an entry. */
export function TriggerWordPreview({ triggerWord }) {
  const { t } = useTranslation();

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
      <ExampleResult>
        <AppText
          color={expansion ? 'text' : 'textSecondary'}
          numberOfLines={MAX_LINE_COUNT}
        >
          {expansion || t('triggerWords.preview.emptyExpansion')}
        </AppText>
        {(hasDuration || hasBillable) && (
          <BadgeRow>
            {hasDuration && (
              <DurationBadge
                durationMin={roundUpDuration(defaultDurationMin, roundingMin)}
              />
            )}
            {hasBillable && <BillableBadge isBillable={defaultBillable} />}
          </BadgeRow>
        )}
      </ExampleResult>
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
});
