/**
 * A filter is a range with the criteria `billable`, `clientId` and
 * `projectId`. A null criterion matches every entry.
 */
import { foldText } from '../text/normalizeText';

const MAX_FILE_NAME_SUBJECT_LENGTH = 40;

/** The client of an entry whose project is not in the records. */
export const UNKNOWN_CLIENT_ID = 'unknown';

export const NO_CRITERIA = { billable: null, clientId: null, projectId: null };

export function getClientId(projectId, projectsById) {
  return projectsById[projectId]?.clientId ?? UNKNOWN_CLIENT_ID;
}

/** Returns the names of the criteria that are not null. */
export function listActiveCriteria(criteria) {
  return Object.keys(NO_CRITERIA).filter(name => criteria[name] !== null);
}

/** Sets clientId, and drops a projectId that belongs to another client. */
export function setClientCriterion(criteria, clientId, projectsById) {
  const keepsProject =
    clientId === null ||
    clientId === getClientId(criteria.projectId, projectsById);
  return {
    ...criteria,
    clientId,
    projectId: keepsProject ? criteria.projectId : null,
  };
}

export function filterEntries(entries, filter, projectsById) {
  const { startDate, endDate, billable, clientId, projectId } = filter;
  return entries.filter(
    entry =>
      entry.date >= startDate &&
      entry.date <= endDate &&
      (billable === null || entry.billable === billable) &&
      (projectId === null || entry.projectId === projectId) &&
      (clientId === null ||
        getClientId(entry.projectId, projectsById) === clientId),
  );
}

/** Returns the filter of one group of a report; groupBy is 'client', 'project' or 'date'. */
export function narrowFilter(filter, groupBy, groupId) {
  const changesByGrouping = {
    client: { clientId: groupId },
    project: { projectId: groupId },
    date: { startDate: groupId, endDate: groupId },
  };
  return { ...filter, ...changesByGrouping[groupBy] };
}

/** Names an export after its project or client and its dates, in characters that every file system accepts. */
export function getExportFileName(filter, { projectsById, clientsById }) {
  const { startDate, endDate, projectId, clientId } = filter;
  const subject = projectsById[projectId] ?? clientsById[clientId];
  const subjectWords =
    foldText(subject?.name ?? '')
      .slice(0, MAX_FILE_NAME_SUBJECT_LENGTH)
      .match(/[a-z0-9]+/g) ?? [];
  const dates =
    startDate === endDate ? [startDate] : [startDate, 'to', endDate];
  return `${['hoursay', ...subjectWords, ...dates].join('-')}.csv`;
}
