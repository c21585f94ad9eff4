import mapValues from 'lodash-es/mapValues';
import Clock from 'lucide-react-native/icons/clock';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/common/AppText';
import { Card } from '../../../components/common/Card';
import { CardRow } from '../../../components/common/CardRow';
import { EmptyState } from '../../../components/common/EmptyState';
import { SectionLabel } from '../../../components/common/SectionLabel';
import { VirtualList } from '../../../components/common/VirtualList';
import { EntryRow } from '../../../components/entries/EntryRow';
import { formatHours } from '../../../domain/entries/hours';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLayout } from '../../../hooks/useLayout';
import { selectProjectMonths } from '../../../store/projects/projectEntrySelectors';
import { createEntryListItems } from './entryListItems';

function MonthHeading({ monthKey, totals }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isStacked } = useLayout();
  const split = (
    <AppText
      variant="small"
      color="textSecondary"
      style={isStacked ? styles.splitBelow : styles.splitBeside}
    >
      {t('common.totalsSplit', mapValues(totals, formatHours))}
    </AppText>
  );
  return (
    <>
      <SectionLabel
        title={formatDate(`${monthKey}-01`, 'monthAndYear')}
        trailing={!isStacked && split}
        style={styles.heading}
      />
      {isStacked && split}
    </>
  );
}

function NoEntries({ isProjectOpen }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionLabel
        title={t('projects.detail.entries')}
        style={styles.heading}
      />
      <Card>
        <EmptyState
          icon={Clock}
          title={t('projects.detail.noEntriesTitle')}
          message={t(
            isProjectOpen
              ? 'projects.detail.noEntriesMessage'
              : 'projects.detail.noEntriesClosedMessage',
          )}
        />
      </Card>
    </>
  );
}

const getItemType = item => item.type;

function renderItem({ item }) {
  return item.type === 'heading' ? (
    <MonthHeading monthKey={item.id} totals={item.totals} />
  ) : (
    <CardRow isFirst={item.isFirst} isLast={item.isLast}>
      <EntryRow entry={item.entry} heading="date" narrativeLines={2} />
    </CardRow>
  );
}

/** A project's entries by month, which scroll together with header. */
export function ProjectEntryList({ project, header }) {
  const months = useSelector(state => selectProjectMonths(state, project.id));
  const items = useMemo(() => createEntryListItems(months), [months]);
  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      getItemType={getItemType}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoEntries isProjectOpen={project.status === 'open'} />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: 16 },
  splitBelow: { marginTop: -6, paddingHorizontal: 4, paddingBottom: 8 },
  splitBeside: { maxWidth: '62%', textAlign: 'right' },
});
