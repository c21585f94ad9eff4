import { useTranslation } from 'react-i18next';
import { useGroupIdentity } from './useGroupIdentity';

/** Returns the text of each criterion, null for one that matches every entry. */
export function useCriterionNames({ billable, clientId, projectId }) {
  const { t } = useTranslation();
  const clientName = useGroupIdentity('client', clientId).title;
  const projectName = useGroupIdentity('project', projectId).title;
  const status = t(billable ? 'common.billable' : 'common.nonBillable');
  return {
    billable: billable === null ? null : status,
    clientId: clientId === null ? null : clientName,
    projectId: projectId === null ? null : projectName,
  };
}
