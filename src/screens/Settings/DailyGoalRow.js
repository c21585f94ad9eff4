import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Target from 'lucide-react-native/icons/target';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/common/AppText';
import { Button } from '../../components/common/Button';
import { Chip, ChipRow } from '../../components/common/Chip';
import { FieldFrame } from '../../components/common/FieldFrame';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import { formatMinutesAsHours, stepDuration } from '../../domain/entries/hours';
import { useFormatter } from '../../hooks/useFormatter';
import { useSetting } from './useSetting';

const PRESETS_MIN = [null, 360, 420, 480];
const INITIAL_GOAL_MIN = 360;
const WORKING_DAYS_PER_YEAR = 240;

function formatGoal(goalMin, t) {
  return goalMin
    ? t('log.hoursShort', { hours: formatMinutesAsHours(goalMin) })
    : t('settings.goal.none');
}

function GoalStepper({ goalMin, onChange }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  const [roundingMin] = useSetting('roundingMin');
  const stepGoal = direction =>
    onChange(stepDuration(goalMin, roundingMin, direction) || null);
  const caption = goalMin
    ? t('settings.goal.yearly', {
        formattedHours: formatCount((goalMin * WORKING_DAYS_PER_YEAR) / 60),
        dayCount: WORKING_DAYS_PER_YEAR,
      })
    : t('settings.goal.noneHint');

  return (
    <FieldFrame frameStyle={styles.frame}>
      <View style={styles.stepper}>
        <IconButton
          icon={Minus}
          variant="neutral"
          label={t('settings.goal.decrease')}
          isDisabled={!goalMin}
          onPress={() => stepGoal(-1)}
        />
        <AppText
          aria-live="polite"
          variant="display"
          color={goalMin ? 'text' : 'textSecondary'}
          isTabular
          isCentered
          style={styles.goal}
        >
          {formatGoal(goalMin, t)}
        </AppText>
        <IconButton
          icon={Plus}
          variant="neutral"
          label={t('settings.goal.increase')}
          onPress={() => (goalMin ? stepGoal(1) : onChange(INITIAL_GOAL_MIN))}
        />
      </View>
      <AppText variant="caption" color="textSecondary" isCentered>
        {caption}
      </AppText>
    </FieldFrame>
  );
}

export function DailyGoalRow() {
  const { t } = useTranslation();
  const [goalMin, setGoalMin] = useSetting('dailyGoalMin');
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);

  return (
    <>
      <ListRow
        icon={Target}
        title={t('settings.goal.title')}
        value={formatGoal(goalMin, t)}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet}>
        <SheetPage
          title={t('settings.goal.title')}
          footer={<Button title={t('common.done')} onPress={closeSheet} />}
        >
          <AppText color="textSecondary">{t('settings.goal.message')}</AppText>
          <GoalStepper goalMin={goalMin} onChange={setGoalMin} />
          <ChipRow style={styles.presets}>
            {PRESETS_MIN.map(presetMin => (
              <Chip
                key={String(presetMin)}
                title={formatGoal(presetMin, t)}
                isSelected={presetMin === goalMin}
                onPress={() => setGoalMin(presetMin)}
              />
            ))}
          </ChipRow>
        </SheetPage>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 4, padding: 12 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  goal: { flex: 1 },
  presets: { justifyContent: 'center' },
});
