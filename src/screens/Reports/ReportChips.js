import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { listActiveCriteria } from '../../domain/reports/reportFilter';
import { useCriterionNames } from './useCriterionNames';

const GROUPINGS = ['client', 'project', 'date'];

/** The grouping choices and the filter button, above one removable chip for each active criterion. */
export function ReportChips({
  groupBy,
  onGroupByChange,
  criteria,
  onCriteriaChange,
  onOpenFilter,
}) {
  const { t } = useTranslation();
  const names = useCriterionNames(criteria);
  const activeCriteria = listActiveCriteria(criteria);
  const count = activeCriteria.length;

  return (
    <View style={styles.container}>
      <ChipRow>
        {GROUPINGS.map(grouping => (
          <Chip
            key={grouping}
            title={t(`reports.groupBy.${grouping}`)}
            isSelected={grouping === groupBy}
            onPress={() => onGroupByChange(grouping)}
          />
        ))}
        <Chip
          icon={ListFilter}
          title={count > 0 ? String(count) : t('reports.filter.all')}
          label={t('reports.filter.label', { count })}
          isSelected={count > 0}
          onPress={onOpenFilter}
          style={styles.filter}
        />
      </ChipRow>
      <ChipRow>
        {activeCriteria.map(criterion => (
          <Chip
            key={criterion}
            title={names[criterion]}
            label={t('reports.filter.remove', { name: names[criterion] })}
            trailingIcon={X}
            onPress={() => onCriteriaChange({ ...criteria, [criterion]: null })}
          />
        ))}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginVertical: -4 },
  filter: { marginLeft: 'auto' },
});
