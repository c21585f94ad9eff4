import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { useTheme } from '../../context/ThemeContext';
import { selectUncountedWork } from '../../store/reports/reportSelectors';
import { reviewOpened } from '../../store/review/reviewSlice';

/** A line that names the timers and drafts of range, which no total includes, and opens the drafts. */
export function UncountedNotice({ range }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const { timerCount, draftIds } = useSelector(state =>
    selectUncountedWork(state, range),
  );
  const draftCount = draftIds.length;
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
      {draftCount > 0 && (
        <Button
          variant="plain"
          size="small"
          title={t('reports.uncounted.review')}
          label={t('reports.uncounted.reviewLabel', { count: draftCount })}
          onPress={() => dispatch(reviewOpened(draftIds))}
          style={styles.review}
        />
      )}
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
  review: { marginVertical: -8, marginRight: -8, paddingHorizontal: 8 },
});
