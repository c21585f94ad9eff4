import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Button } from '../../components/common/Button';
import { ValueRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { Sheet } from '../../components/common/Sheet';
import { SheetPage } from '../../components/common/SheetPage';
import {
  listActiveCriteria,
  NO_CRITERIA,
  setClientCriterion,
} from '../../domain/reports/reportFilter';
import { useCountText } from '../../hooks/useCountText';
import { selectProjectsById } from '../../store/projects/projectSelectors';
import { ClientOptionsPage, ProjectOptionsPage } from './FilterOptionsPage';
import { useCriterionNames } from './useCriterionNames';

function CriteriaPage({ criteria, entryCount, onChange, onOpenPage, onClose }) {
  const { t } = useTranslation();
  const getCountText = useCountText();
  const names = useCriterionNames(criteria);
  return (
    <SheetPage
      title={t('reports.filter.title')}
      action={
        listActiveCriteria(criteria).length > 0 && (
          <Button
            variant="plain"
            size="link"
            title={t('common.clear')}
            onPress={() => onChange(NO_CRITERIA)}
          />
        )
      }
      footer={
        <Button
          title={getCountText('reports.filter.apply', entryCount)}
          onPress={onClose}
        />
      }
    >
      <SegmentedControl
        label={t('reports.filter.status')}
        options={[
          { value: null, label: t('reports.filter.all') },
          { value: true, label: t('common.billable') },
          { value: false, label: t('common.nonBillable') },
        ]}
        value={criteria.billable}
        onChange={billable => onChange({ ...criteria, billable })}
      />
      <RowGroup>
        <ValueRow
          title={t('reports.filter.client.title')}
          value={names.clientId ?? t('reports.filter.client.all')}
          onPress={() => onOpenPage('client')}
        />
        <ValueRow
          title={t('reports.filter.project.title')}
          value={names.projectId ?? t('reports.filter.project.all')}
          onPress={() => onOpenPage('project')}
        />
      </RowGroup>
    </SheetPage>
  );
}

function FilterPages(props) {
  const { criteria, onChange } = props;
  const projectsById = useSelector(selectProjectsById);
  const [page, setPage] = useState('criteria');
  const goBack = () => setPage('criteria');

  function applyCriteria(changedCriteria) {
    onChange(changedCriteria);
    goBack();
  }

  if (page === 'client') {
    return (
      <ClientOptionsPage
        selectedId={criteria.clientId}
        onSelect={clientId =>
          applyCriteria(setClientCriterion(criteria, clientId, projectsById))
        }
        onBack={goBack}
      />
    );
  }
  if (page === 'project') {
    return (
      <ProjectOptionsPage
        clientId={criteria.clientId}
        selectedId={criteria.projectId}
        onSelect={projectId => applyCriteria({ ...criteria, projectId })}
        onBack={goBack}
      />
    );
  }
  return <CriteriaPage onOpenPage={setPage} {...props} />;
}

/** Edits criteria. Each change applies at once, and entryCount is the number of matches. */
export function FilterSheet({ isOpen, ...pageProps }) {
  return (
    <Sheet isOpen={isOpen} onClose={pageProps.onClose}>
      <FilterPages {...pageProps} />
    </Sheet>
  );
}
