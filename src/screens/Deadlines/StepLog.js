import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Card } from '../../components/common/Card';
import { useStyles } from '../../hooks/useStyles';

function Step({ lines, isLast }) {
  const styles = useStyles(createStyles);
  const [date, summary, ...remarks] = lines;
  return (
    <View accessible style={styles.step}>
      <View style={styles.track}>
        <View style={[styles.dot, isLast && styles.lastDot]} />
        {!isLast && <View style={styles.line} />}
      </View>
      <View style={[styles.texts, !isLast && styles.spaced]}>
        <AppText variant="bodyBold">{date}</AppText>
        <AppText variant="caption" color="textSecondary">
          {summary}
        </AppText>
        {remarks.length > 0 && (
          <View style={styles.remarks}>
            {remarks.map(remark => (
              <AppText key={remark} variant="caption">
                {remark}
              </AppText>
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

/** The steps as a timeline, and when on the last day the period ends. */
export function StepLog({ calculation }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { steps, unit } = calculation;
  return (
    <Card>
      <AppText
        role="heading"
        variant="label"
        color="textSecondary"
        style={styles.title}
      >
        {t('deadlines.steps.title')}
      </AppText>
      {steps.map((step, index) => (
        <Step
          key={step}
          lines={step.split('\n')}
          isLast={index === steps.length - 1}
        />
      ))}
      <AppText variant="caption" color="textSecondary" style={styles.footnote}>
        {t(`deadlines.result.end.${unit}`)}
      </AppText>
    </Card>
  );
}

const createStyles = ({ colors }) =>
  StyleSheet.create({
    title: { marginBottom: 10 },
    step: { flexDirection: 'row', gap: 12 },
    track: { alignItems: 'center', gap: 4, paddingTop: 6 },
    dot: {
      width: 10,
      height: 10,
      borderRadius: 5,
      backgroundColor: colors.chartNonBillable,
    },
    lastDot: { backgroundColor: colors.chartBillable },
    line: {
      flex: 1,
      width: 2,
      marginBottom: -2,
      backgroundColor: colors.border,
    },
    texts: { flex: 1, gap: 1 },
    remarks: {
      gap: 6,
      marginTop: 5,
      marginBottom: 2,
      padding: 10,
      borderRadius: 12,
      backgroundColor: colors.inset,
    },
    spaced: { paddingBottom: 8 },
    footnote: {
      marginTop: 12,
      paddingTop: 12,
      borderTopWidth: 1,
      borderTopColor: colors.border,
    },
  });
