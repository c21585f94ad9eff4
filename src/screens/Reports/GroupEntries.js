import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { Card } from '../../components/common/Card';
import { CardRow } from '../../components/common/CardRow';
import { EmptyState } from '../../components/common/EmptyState';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { SectionLabel } from '../../components/common/SectionLabel';
import { VirtualList } from '../../components/common/VirtualList';
import { EntryRow } from '../../components/entries/EntryRow';
import { narrowFilter } from '../../domain/reports/reportFilter';
import { useCountText } from '../../hooks/useCountText';
import {
  selectReport,
  selectReportEntries,
} from '../../store/reports/reportSelectors';
import { SPACING } from '../../theme/metrics';
import { ExportButton } from './ExportButton';
import { SummaryCard } from './SummaryCard';
import { useCriterionNames } from './useCriterionNames';
import { useGroupIdentity } from './useGroupIdentity';
import { useReportText } from './useReportText';

const ROW_HEADINGS = {
  client: 'projectAndDate',
  project: 'date',
  date: 'project',
};

function EmptyGroup({ onBack }) {
  const { t } = useTranslation();
  return (
    <Card>
      <EmptyState
        icon={CalendarDays}
        title={t('reports.empty.group.title')}
        message={t('reports.empty.group.message')}
      >
        <Button title={t('reports.empty.backToReport')} onPress={onBack} />
      </EmptyState>
    </Card>
  );
}

/** The entries of one group of a report, oldest first and with full narratives, under its own header. */
export function GroupEntries({ reportFilter, groupBy, groupId, onBack }) {
  const { t } = useTranslation();
  const { formatRange } = useReportText();
  const getCountText = useCountText();
  const { title } = useGroupIdentity(groupBy, groupId);
  const filter = useMemo(
    () => narrowFilter(reportFilter, groupBy, groupId),
    [reportFilter, groupBy, groupId],
  );
  const { totals } = useSelector(state => selectReport(state, filter));
  const entries = useSelector(state => selectReportEntries(state, filter));
  const listTitle = [
    getCountText('reports.entryCount', entries.length),
    ...Object.values(useCriterionNames(reportFilter)),
  ]
    .filter(text => text !== null && text !== title)
    .join(' · ');

  return (
    <>
      <ScreenHeader
        title={title}
        eyebrow={formatRange(reportFilter)}
        onBack={onBack}
        actions={
          <ExportButton
            size="small"
            filter={filter}
            title={t('reports.export.shortButton')}
            label={t('reports.export.groupButton')}
            isDisabled={entries.length === 0}
          />
        }
      />
      <VirtualList
        data={entries}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === entries.length - 1}>
            <EntryRow
              entry={item}
              heading={ROW_HEADINGS[groupBy]}
              narrativeLines={0}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          entries.length > 0 ? (
            <View style={styles.header}>
              <SummaryCard totals={totals} />
              <SectionLabel title={listTitle} />
            </View>
          ) : null
        }
        ListEmptyComponent={<EmptyGroup onBack={onBack} />}
      />
    </>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACING.gap } });
