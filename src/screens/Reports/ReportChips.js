import ListFilter from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip, ChipRow } from '../../components/common/Chip';
import { listActiveCriteria } from '../../domain/reports/reportFilter';
import { useCriterionNames } from './useCriterionNames';

const GROUPINGS = ['client', 'project', 'date'];

// The width, in points of unscaled text, that the full titles and the filter need on one line.
const MIN_FULL_TITLES_WIDTH = 340;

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
  const { fontScale } = useWindowDimensions();
  const [width, setWidth] = useState(Infinity);
  const titlesKey =
    width / fontScale < MIN_FULL_TITLES_WIDTH ? 'groupByShort' : 'groupBy';

  return (
    <View
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={styles.container}
    >
      <ChipRow>
        {GROUPINGS.map(grouping => (
          <Chip
            key={grouping}
            title={t(`reports.${titlesKey}.${grouping}`)}
            label={t(`reports.groupBy.${grouping}`)}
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
