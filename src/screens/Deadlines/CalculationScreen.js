import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/common/Screen';
import { MissingRecord } from '../../components/projects/MissingRecord';
import { selectCalculation } from '../../store/calculations/calculationSelectors';
import { CalculationDetail } from './CalculationDetail';
import { useDeleteCalculation } from './useDeleteCalculation';

export function CalculationScreen({ navigation, route }) {
  const { t } = useTranslation();
  const deleteCalculation = useDeleteCalculation();
  const calculation = useSelector(state =>
    selectCalculation(state, route.params.calculationId),
  );

  function deleteAndLeave() {
    navigation.goBack();
    deleteCalculation(calculation);
  }

  if (!calculation) {
    return (
      <Screen>
        <MissingRecord
          screenTitle={t('deadlines.calculation.title')}
          title={t('deadlines.calculation.missingTitle')}
          message={t('deadlines.calculation.missingMessage')}
          onBack={navigation.goBack}
        />
      </Screen>
    );
  }
  return (
    <Screen title={calculation.title} onBack={navigation.goBack}>
      <CalculationDetail calculation={calculation} onDelete={deleteAndLeave} />
    </Screen>
  );
}
