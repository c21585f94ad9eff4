import mapValues from 'lodash-es/mapValues';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { AppText } from '../../components/common/AppText';
import { formatHours } from '../../domain/entries/hours';
import { selectClientMonthTotals } from '../../store/projects/projectEntrySelectors';
import { selectClientProjects } from '../../store/projects/projectListSelectors';
import { SummaryRow } from '../Projects/list/SummaryRow';

/** onOpen receives the client's id. */
export const ClientRow = memo(function ClientRow({
  client,
  onOpen,
  ...rowProps
}) {
  const { t } = useTranslation();
  const projectCount = useSelector(
    state => selectClientProjects(state, client.id).length,
  );
  const totals = useSelector(
    state => selectClientMonthTotals(state, client.id),
    shallowEqual,
  );

  const hours = mapValues(totals, formatHours);
  const details = [
    client.code,
    t('projects.clients.projectCount', { count: projectCount }),
  ].filter(Boolean);

  return (
    <SummaryRow
      client={client}
      label={[
        client.name,
        ...details,
        t('projects.monthTotalsLabel', hours),
      ].join(', ')}
      onPress={() => onOpen(client.id)}
      names={
        <>
          <AppText variant="bodyBold" numberOfLines={2}>
            {client.name}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {details.join(' · ')}
          </AppText>
        </>
      }
      figures={
        <>
          <AppText variant="smallBold" color="primary">
            {`${hours.billable} ${t('common.billableLegend')}`}
          </AppText>
          <AppText variant="small" color="textSecondary">
            {`${hours.nonBillable} ${t('common.nonBillableLegend')}`}
          </AppText>
        </>
      }
      {...rowProps}
    />
  );
});
