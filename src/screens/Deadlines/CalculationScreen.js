import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { ScrollContent } from '../../components/common/ScrollContent';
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

  return (
    <Screen
      title={calculation?.title || t('deadlines.calculation.title')}
      onBack={navigation.goBack}
    >
      {calculation ? (
        <CalculationDetail
          calculation={calculation}
          onDelete={deleteAndLeave}
        />
      ) : (
        <ScrollContent>
          <Card>
            <EmptyState
              icon={CalendarX}
              title={t('deadlines.calculation.missingTitle')}
              message={t('deadlines.calculation.missingMessage')}
            >
              <Button
                variant="tint"
                title={t('deadlines.calculation.goBack')}
                onPress={navigation.goBack}
              />
            </EmptyState>
          </Card>
        </ScrollContent>
      )}
    </Screen>
  );
}
