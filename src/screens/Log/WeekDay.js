import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Touchable } from '../../components/common/Touchable';
import { splitCalendarDate } from '../../domain/dates/calendarDate';
import { formatHours } from '../../domain/entries/hours';
import { useFormatter } from '../../hooks/useFormatter';
import { useStyles } from '../../hooks/useStyles';
import { selectToday } from '../../store/device/deviceSlice';
import { selectTotalsOnDate } from '../../store/entries/entrySelectors';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';

const TEXT_PROPS = {
  isTabular: true,
  numberOfLines: 1,
  maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE,
};

function getNumberColor(date, today) {
  if (date === today) {
    return 'primary';
  }
  return date < today ? 'text' : 'textSecondary';
}

export function WeekDay({ date, isSelected, ...touchableProps }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { formatDate } = useFormatter();
  const today = useSelector(selectToday);
  const total = useSelector(state => selectTotalsOnDate(state, date).total);
  const [, , day] = splitCalendarDate(date);
  const secondaryColor = isSelected ? 'onPrimary' : 'textSecondary';

  return (
    <Touchable
      label={t('log.dayLabel', {
        day: formatDate(date, 'long'),
        hours: formatHours(total),
      })}
      aria-selected={isSelected}
      style={[styles.day, isSelected && styles.selected]}
      {...touchableProps}
    >
      <AppText variant="tiny" color={secondaryColor} {...TEXT_PROPS}>
        {formatDate(date, 'weekdayNarrow')}
      </AppText>
      <AppText
        variant="subheading"
        color={isSelected ? 'onPrimary' : getNumberColor(date, today)}
        {...TEXT_PROPS}
      >
        {day}
      </AppText>
      <AppText variant="tiny" color={secondaryColor} {...TEXT_PROPS}>
        {total > 0 ? formatHours(total) : '·'}
      </AppText>
    </Touchable>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    day: {
      flex: 1,
      minWidth: MIN_TARGET_SIZE,
      alignItems: 'center',
      paddingVertical: 6,
      overflow: 'hidden',
      borderRadius: 16,
    },
    selected: { backgroundColor: colors.primary },
  });
