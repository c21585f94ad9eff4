import maxBy from 'lodash-es/maxBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { CardRow } from '../../components/common/CardRow';
import { Screen } from '../../components/common/Screen';
import { ScreenHeader } from '../../components/common/ScreenHeader';
import { TwoPanes } from '../../components/common/TwoPanes';
import { VirtualList } from '../../components/common/VirtualList';
import { NO_CRITERIA } from '../../domain/reports/reportFilter';
import { useLayout } from '../../hooks/useLayout';
import {
  selectReport,
  selectReportGroups,
} from '../../store/reports/reportSelectors';
import { CustomRangeSheet } from './CustomRangeSheet';
import { ExportButton } from './ExportButton';
import { FilterSheet } from './FilterSheet';
import { GroupEntries } from './GroupEntries';
import { GroupRow } from './GroupRow';
import { NoGroupPane } from './NoGroupPane';
import { ReportEmptyState } from './ReportEmptyState';
import { ReportOverview } from './ReportOverview';
import { useReportPeriod } from './useReportPeriod';

export function ReportsScreen({ navigation }) {
  const { t } = useTranslation();
  const { hasTwoPanes } = useLayout();
  const period = useReportPeriod();
  const [criteria, setCriteria] = useState(NO_CRITERIA);
  const [groupBy, setGroupBy] = useState('client');
  const [openedGroupId, setOpenedGroupId] = useState(null);
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const [isFilterOpen, setIsFilterOpen] = useState(false);

  const filter = useMemo(
    () => ({ ...period.range, ...criteria }),
    [period.range, criteria],
  );
  const report = useSelector(state => selectReport(state, filter));
  const groups = useSelector(state =>
    selectReportGroups(state, filter, groupBy),
  );
  const maxGroupTotal = maxBy(groups, 'totals.total')?.totals.total;
  const paneGroup = hasTwoPanes
    ? (groups.find(group => group.id === openedGroupId) ?? groups[0])
    : undefined;

  // An edit can reorder the groups, which must not change the group in the second pane.
  if (paneGroup && paneGroup.id !== openedGroupId) {
    setOpenedGroupId(paneGroup.id);
  }

  function openGroup(groupId) {
    if (hasTwoPanes) {
      setOpenedGroupId(groupId);
    } else {
      navigation.navigate('ReportGroup', {
        reportFilter: filter,
        groupBy,
        groupId,
      });
    }
  }

  const reportPane = (
    <>
      <ScreenHeader
        title={t('reports.title')}
        actions={
          <ExportButton
            size="small"
            filter={filter}
            title={t('reports.export.button')}
            isDisabled={report.entryCount === 0}
          />
        }
      />
      <VirtualList
        data={groups}
        renderItem={({ item, index }) => (
          <CardRow isFirst={index === 0} isLast={index === groups.length - 1}>
            <GroupRow
              groupBy={groupBy}
              group={item}
              fullValue={maxGroupTotal}
              isSelected={item === paneGroup}
              onOpen={openGroup}
            />
          </CardRow>
        )}
        ListHeaderComponent={
          <ReportOverview
            period={period}
            report={report}
            groupBy={groupBy}
            criteria={criteria}
            onGroupByChange={setGroupBy}
            onCriteriaChange={setCriteria}
            onEditRange={() => setIsRangeOpen(true)}
            onOpenFilter={() => setIsFilterOpen(true)}
          />
        }
        ListEmptyComponent={
          <ReportEmptyState
            filter={filter}
            onClearCriteria={() => setCriteria(NO_CRITERIA)}
          />
        }
      />
    </>
  );
  const groupPane = paneGroup ? (
    <GroupEntries
      key={paneGroup.id}
      reportFilter={filter}
      groupBy={groupBy}
      groupId={paneGroup.id}
    />
  ) : (
    <NoGroupPane />
  );

  return (
    <Screen isFullWidth={hasTwoPanes}>
      {hasTwoPanes ? (
        <TwoPanes primary={reportPane} secondary={groupPane} />
      ) : (
        reportPane
      )}
      <CustomRangeSheet
        isOpen={isRangeOpen}
        range={period.range}
        onChange={period.showCustomRange}
        onClose={() => setIsRangeOpen(false)}
      />
      <FilterSheet
        isOpen={isFilterOpen}
        criteria={criteria}
        entryCount={report.entryCount}
        onChange={setCriteria}
        onClose={() => setIsFilterOpen(false)}
      />
    </Screen>
  );
}
