import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Touchable } from '../../components/common/Touchable';
import { useTheme } from '../../context/ThemeContext';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { useReportText } from './useReportText';

function PeriodTitle({ period, onEditRange }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const range = useReportText().formatRange(period.range);
  const isCustom = period.unit === 'custom';
  const text = (
    <AppText
      aria-live="polite"
      variant="bodyBold"
      isCentered
      style={styles.text}
    >
      {range}
    </AppText>
  );

  if (period.includesToday && !isCustom) {
    return <View style={styles.title}>{text}</View>;
  }
  const Icon = isCustom ? ChevronDown : RotateCcw;
  return (
    <Touchable
      label={t(`reports.period.titleAction.${period.unit}`, { range })}
      onPress={isCustom ? onEditRange : period.returnToToday}
      style={styles.title}
    >
      {text}
      <Icon size={15} color={colors.primary} />
    </Touchable>
  );
}

/** Previous and next around the period's name, which edits a custom range or returns to today. */
export function PeriodStepper({ period, onEditRange }) {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <IconButton
        icon={ChevronLeft}
        variant="plainMuted"
        label={t(`reports.period.previous.${period.unit}`)}
        onPress={() => period.shiftPeriod(-1)}
      />
      <PeriodTitle period={period} onEditRange={onEditRange} />
      <IconButton
        icon={ChevronRight}
        variant="plainMuted"
        label={t(`reports.period.next.${period.unit}`)}
        onPress={() => period.shiftPeriod(1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -12 },
  title: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: MIN_TARGET_SIZE,
  },
  text: { flexShrink: 1 },
});
