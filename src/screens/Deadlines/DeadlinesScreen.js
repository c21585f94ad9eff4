import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
import { TwoPanes } from '../../components/common/TwoPanes';
import { useLayout } from '../../hooks/useLayout';
import { CalculatorNotices } from './CalculatorNotices';
import { InputEditors } from './InputEditors';
import { InputRows } from './InputRows';
import { NoResultCard, ResultCard } from './ResultCard';
import { SaveDeadlineSheet } from './SaveDeadlineSheet';
import { ShareButton } from './ShareButton';
import { StepLog } from './StepLog';
import { useCalculator } from './useCalculator';

export function DeadlinesScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const calculator = useCalculator();
  const { calculation } = calculator;
  const [editorName, setEditorName] = useState(null);
  const [calculationToSave, setCalculationToSave] = useState(null);

  const inputs = <InputRows calculator={calculator} onEdit={setEditorName} />;
  const result = calculation ? (
    <>
      <ResultCard
        resultAt={calculation.resultAt}
        onSave={() => setCalculationToSave(calculation)}
      />
      <CalculatorNotices
        calculation={calculation}
        onChooseState={() => setEditorName('state')}
      />
    </>
  ) : (
    <NoResultCard />
  );
  const steps = calculation && (
    <>
      <StepLog calculation={calculation} />
      <ShareButton calculation={calculation} />
    </>
  );

  return (
    <Screen
      title={t('deadlines.title')}
      isFullWidth={hasTwoPanes}
      actions={
        <IconButton
          icon={History}
          label={t('deadlines.saved.title')}
          onPress={() => navigation.navigate('SavedCalculations')}
        />
      }
    >
      {hasTwoPanes ? (
        <TwoPanes
          primary={<ScrollContent>{inputs}</ScrollContent>}
          secondary={
            <ScrollContent>
              {result}
              {steps}
            </ScrollContent>
          }
        />
      ) : (
        <ScrollContent>
          {result}
          {inputs}
          {steps}
        </ScrollContent>
      )}
      <InputEditors
        calculator={calculator}
        openName={editorName}
        onClose={() => setEditorName(null)}
      />
      <SaveDeadlineSheet
        calculation={calculationToSave}
        onClose={() => setCalculationToSave(null)}
      />
    </Screen>
  );
}
