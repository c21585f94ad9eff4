import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { SplitBar } from '../../components/common/SplitBar';
import { TotalsSummary } from '../../components/entries/TotalsSummary';
import { formatHours, toHundredths } from '../../domain/entries/hours';
import { selectTotalsOnDate } from '../../store/entries/entrySelectors';
import { selectSettings } from '../../store/settings/settingsSlice';

const BAR_HEIGHT = 8;

function GoalProgress({ billable, goal }) {
  const { t } = useTranslation();
  const isMet = billable >= goal;
  return (
    <>
      <SplitBar billable={billable} fullValue={goal} height={BAR_HEIGHT} />
      <AppText variant="caption" color={isMet ? 'success' : 'textSecondary'}>
        {t(isMet ? 'log.goalMet' : 'log.goalRemaining', {
          goal: formatHours(goal),
          remaining: formatHours(goal - billable),
        })}
      </AppText>
    </>
  );
}

export function DaySummary({ date }) {
  const totals = useSelector(state => selectTotalsOnDate(state, date));
  const { dailyGoalMin } = useSelector(selectSettings);
  return (
    <Card style={styles.card}>
      <TotalsSummary totals={totals} />
      {dailyGoalMin ? (
        <GoalProgress
          billable={totals.billable}
          goal={toHundredths(dailyGoalMin)}
        />
      ) : (
        <SplitBar
          billable={totals.billable}
          nonBillable={totals.nonBillable}
          fullValue={totals.total}
          height={BAR_HEIGHT}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 9 } });
