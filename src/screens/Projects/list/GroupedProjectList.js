import { memo, useCallback, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ResultList } from '../../../components/common/ResultList';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { useFormatter } from '../../../hooks/useFormatter';
import { createProjectListItems } from './projectListItems';
import { ProjectRow } from './ProjectRow';

const DOT_COLORS = {
  overdue: 'danger',
  dueSoon: 'warning',
  later: 'chartBillable',
  noDueDate: 'chartNonBillable',
  closed: 'textSecondary',
};

const getItemType = item => item.type;

const GroupHeading = memo(function GroupHeading({ groupId, projectCount }) {
  const { t } = useTranslation();
  const { formatCount } = useFormatter();
  return (
    <SectionLabel
      title={t(`projects.groups.${groupId}`, {
        total: formatCount(projectCount),
      })}
      dotColor={DOT_COLORS[groupId]}
      style={styles.heading}
    />
  );
});

/** Projects under their due date headings. onOpen must be stable, or every row renders again. */
export function GroupedProjectList({
  groups,
  subtitle,
  selectedId,
  onOpen,
  ...listProps
}) {
  const items = useMemo(() => createProjectListItems(groups), [groups]);
  const renderItem = useCallback(
    ({ item }) =>
      item.type === 'heading' ? (
        <GroupHeading groupId={item.id} projectCount={item.projectCount} />
      ) : (
        <ProjectRow
          project={item.project}
          subtitle={subtitle}
          isFirst={item.isFirst}
          isLast={item.isLast}
          isSelected={item.id === selectedId}
          onOpen={onOpen}
        />
      ),
    [subtitle, selectedId, onOpen],
  );

  return (
    <ResultList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: 14 } });
