import groupBy from 'lodash-es/groupBy';
import sortBy from 'lodash-es/sortBy';
import { addCalendarDays } from '../dates/calendarDate';

export const URGENCIES = ['low', 'normal', 'high'];

const GROUP_IDS = ['overdue', 'dueSoon', 'later', 'noDueDate', 'closed'];
const DUE_SOON_DAY_COUNT = 7;

function classifyDueDate(dueDate, today, lastDueSoonDate) {
  if (!dueDate) {
    return 'noDueDate';
  }
  if (dueDate < today) {
    return 'overdue';
  }
  return dueDate <= lastDueSoonDate ? 'dueSoon' : 'later';
}

/** Returns getGroupId({ status, dueDate }). Today through day 7 is `dueSoon`. */
export function createGroupClassifier(today) {
  const lastDueSoonDate = addCalendarDays(today, DUE_SOON_DAY_COUNT);
  return ({ status, dueDate }) =>
    status === 'closed'
      ? 'closed'
      : classifyDueDate(dueDate, today, lastDueSoonDate);
}

/**
 * Returns the non-empty groups, `[{ id, projects }]`, most pressing first.
 * Projects are ordered by due date, then urgency; ties keep the order of
 * projectsByName.
 */
export function groupProjects(projectsByName, today) {
  const sortedProjects = sortBy(projectsByName, [
    project => project.dueDate,
    project => -URGENCIES.indexOf(project.urgency),
  ]);
  const projectsByGroupId = groupBy(
    sortedProjects,
    createGroupClassifier(today),
  );
  return GROUP_IDS.filter(id => projectsByGroupId[id]).map(id => ({
    id,
    projects: projectsByGroupId[id],
  }));
}
