import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { useTheme } from '../../context/ThemeContext';
import { selectUncountedWork } from '../../store/reports/reportSelectors';

/** A line that names the timers and drafts of range, which no total includes. */
export function UncountedNotice({ range }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { timerCount, draftCount } = useSelector(state =>
    selectUncountedWork(state, range),
  );
  const count = timerCount + draftCount;
  if (count === 0) {
    return null;
  }

  const timers =
    timerCount > 0 && t('reports.uncounted.timers', { count: timerCount });
  const drafts =
    draftCount > 0 && t('reports.uncounted.drafts', { count: draftCount });
  const work =
    timers && drafts
      ? t('reports.uncounted.both', { timers, drafts })
      : timers || drafts;
  return (
    <View style={styles.row}>
      <Timer size={15} color={colors.warning} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {t('reports.uncounted.message', { work, count })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 4,
  },
  text: { flex: 1 },
});
