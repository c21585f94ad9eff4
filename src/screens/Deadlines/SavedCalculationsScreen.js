import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardRow } from '../../components/common/CardRow';
import { EmptyState } from '../../components/common/EmptyState';
import { Screen } from '../../components/common/Screen';
import { TwoPanes } from '../../components/common/TwoPanes';
import { VirtualList } from '../../components/common/VirtualList';
import { useLayout } from '../../hooks/useLayout';
import { selectCalculations } from '../../store/calculations/calculationSelectors';
import { CalculationDetail } from './CalculationDetail';
import { SavedCalculationRow } from './SavedCalculationRow';
import { useDeleteCalculation } from './useDeleteCalculation';

function NoCalculationsCard({ onCalculate }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={History}
        title={t('deadlines.saved.emptyTitle')}
        message={t('deadlines.saved.emptyMessage')}
      >
        <Button
          title={t('deadlines.saved.emptyAction')}
          onPress={onCalculate}
        />
      </EmptyState>
    </Card>
  );
}

export function SavedCalculationsScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const calculations = useSelector(selectCalculations);
  const deleteCalculation = useDeleteCalculation();
  const [selectedId, setSelectedId] = useState(null);
  const shownCalculation = hasTwoPanes
    ? (calculations.find(({ id }) => id === selectedId) ?? calculations[0])
    : undefined;

  function openCalculation(calculationId) {
    if (hasTwoPanes) {
      setSelectedId(calculationId);
    } else {
      navigation.navigate('Calculation', { calculationId });
    }
  }

  function renderCalculation({ item: calculation, index }) {
    return (
      <CardRow isFirst={index === 0} isLast={index === calculations.length - 1}>
        <SavedCalculationRow
          calculation={calculation}
          isSelected={calculation === shownCalculation}
          onPress={() => openCalculation(calculation.id)}
          onDelete={() => deleteCalculation(calculation)}
        />
      </CardRow>
    );
  }

  const list = (
    <VirtualList
      data={calculations}
      renderItem={renderCalculation}
      ListEmptyComponent={
        <NoCalculationsCard onCalculate={navigation.goBack} />
      }
    />
  );

  return (
    <Screen
      title={t('deadlines.saved.title')}
      onBack={navigation.goBack}
      isFullWidth={Boolean(shownCalculation)}
    >
      {shownCalculation ? (
        <TwoPanes
          primary={list}
          secondary={
            <CalculationDetail
              key={shownCalculation.id}
              calculation={shownCalculation}
              onDelete={() => deleteCalculation(shownCalculation)}
            />
          }
        />
      ) : (
        list
      )}
    </Screen>
  );
}
