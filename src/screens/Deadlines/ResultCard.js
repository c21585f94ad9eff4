import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { countDaysBetween } from '../../domain/dates/calendarDate';
import { getDatePart, getTimePart } from '../../domain/deadlines/courtClock';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { selectToday } from '../../store/device/deviceSlice';
import { MIN_TARGET_SIZE } from '../../theme/metrics';

function describeDistance(dayCount, t) {
  if (dayCount === 0) {
    return t('deadlines.result.today');
  }
  return t(dayCount > 0 ? 'deadlines.result.future' : 'deadlines.result.past', {
    count: Math.abs(dayCount),
  });
}

/** The deadline, with "Save as project" when onSave is given. */
export function ResultCard({ resultAt, onSave }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const styles = useStyles(createStyles);
  const today = useSelector(selectToday);
  const date = getDatePart(resultAt);
  const time = getTimePart(resultAt);
  const distance = describeDistance(countDaysBetween(today, date), t);

  return (
    <Card style={styles.result}>
      <View
        accessible
        aria-live="polite"
        testID="deadline-result"
        style={styles.texts}
      >
        <AppText variant="label" color="onPrimary">
          {t('deadlines.result.label', { distance })}
        </AppText>
        <AppText variant="title" color="onPrimary">
          {formatDate(date, 'full')}
        </AppText>
        {Boolean(time) && (
          <AppText variant="heading" color="onPrimary">
            {t('deadlines.result.time', { time: formatTime(time) })}
          </AppText>
        )}
        <AppText variant="caption" color="onPrimary">
          {t('deadlines.result.verify')}
        </AppText>
      </View>
      {onSave && (
        <Button
          variant="inverse"
          title={t('deadlines.result.save')}
          onPress={onSave}
          style={styles.button}
        />
      )}
    </Card>
  );
}

/** Takes the place of ResultCard while an input is invalid. */
export function NoResultCard() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <Card>
      <View accessible aria-live="polite" style={styles.texts}>
        <AppText variant="label" color="textSecondary">
          {t('deadlines.result.invalidMessage')}
        </AppText>
        <AppText variant="title" color="textSecondary">
          {t('deadlines.result.invalidTitle')}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {t('deadlines.result.verify')}
        </AppText>
      </View>
      <Button
        isDisabled
        variant="neutral"
        title={t('deadlines.result.save')}
        style={styles.button}
      />
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    result: { borderColor: colors.primary, backgroundColor: colors.primary },
    texts: { gap: 2 },
    button: { minHeight: MIN_TARGET_SIZE, marginTop: 12 },
  });
