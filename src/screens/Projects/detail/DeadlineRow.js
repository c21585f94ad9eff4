import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Badge } from '../../../components/common/Badge';
import { IconButton } from '../../../components/common/IconButton';
import { Touchable } from '../../../components/common/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { countDaysBetween } from '../../../domain/dates/calendarDate';
import { getDeadlineDate } from '../../../domain/projects/projectDeadlines';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { selectCalculationsByDeadlineId } from '../../../store/calculations/calculationSelectors';
import { selectToday } from '../../../store/device/deviceSlice';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { formatMoment } from '../../Deadlines/formatMoment';
import { useDueBadge } from '../list/useDueBadge';

/** The days until dueDate, in the tone that the Projects list gives that date. */
function CountdownBadge({ dueDate }) {
  const { t } = useTranslation();
  const count = countDaysBetween(useSelector(selectToday), dueDate);
  const { title, tone } = useDueBadge({ status: 'open', dueDate });
  return (
    <Badge
      title={count > 0 ? t('projects.due.inDays', { count }) : title}
      tone={tone}
    />
  );
}

export function DeadlineRow({ deadline, isProjectOpen, onToggleDone, onEdit }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const { isStacked } = useLayout();
  const navigation = useNavigation();
  const calculation = useSelector(
    state => selectCalculationsByDeadlineId(state)[deadline.id],
  );

  const title = deadline.title || t('projects.deadlines.untitled');
  const isDone = Boolean(deadline.completedAt);
  const CheckIcon = isDone ? CircleCheck : Circle;

  return (
    <View style={styles.row}>
      <Touchable
        role="checkbox"
        aria-checked={isDone}
        label={t('projects.deadlines.doneLabel', { title })}
        onPress={onToggleDone}
        style={styles.checkbox}
      >
        <CheckIcon
          size={24}
          color={isDone ? colors.success : colors.textSecondary}
        />
      </Touchable>
      <Touchable
        accessibilityHint={t('projects.deadlines.editHint')}
        onPress={onEdit}
        style={styles.content}
      >
        <View style={[styles.texts, isStacked && styles.fullWidth]}>
          <AppText
            variant="bodyBold"
            color={isDone ? 'textSecondary' : 'text'}
            style={isDone && styles.done}
          >
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {formatMoment(deadline.dueAt, 'full', formatter)}
          </AppText>
          {calculation && !deadline.dueAt.startsWith(calculation.resultAt) && (
            <AppText variant="caption" color="warning">
              {t('projects.deadlines.differsFromCalculation')}
            </AppText>
          )}
        </View>
        {isProjectOpen && !isDone && (
          <CountdownBadge dueDate={getDeadlineDate(deadline)} />
        )}
      </Touchable>
      {calculation && (
        <IconButton
          icon={Calculator}
          label={t('projects.deadlines.showCalculation', { title })}
          onPress={() =>
            navigation.navigate('Calculation', {
              calculationId: calculation.id,
            })
          }
          style={styles.calculation}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 7,
    paddingLeft: 13,
    paddingRight: 16,
  },
  checkbox: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 11,
  },
  // The badge wraps below when the date would not fit beside it.
  texts: { flexGrow: 1, flexBasis: 112 },
  fullWidth: { flexBasis: '100%' },
  done: { textDecorationLine: 'line-through' },
  calculation: { marginRight: -4 },
});
