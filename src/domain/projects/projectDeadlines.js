/**
 * A project's deadline is `{ id, title, dueAt, completedAt, updatedAt, deleted }`.
 * dueAt is `YYYY-MM-DD`, or `YYYY-MM-DDTHH:mm` for an hour period. A due date
 * that the user typed is a deadline with an empty title.
 */
import sortBy from 'lodash-es/sortBy';
import { getDatePart } from '../deadlines/courtClock';
import { getNextUpdatedAt } from '../records/applyChanges';

/** Returns the deadlines that are neither done nor deleted, earliest first. */
export function listOpenDeadlines(deadlines) {
  return sortBy(
    deadlines.filter(deadline => !deadline.deleted && !deadline.completedAt),
    'dueAt',
  );
}

export function getDeadlineDate(deadline) {
  return getDatePart(deadline.dueAt);
}

/** Returns the date of the earliest open deadline, or null. */
export function getDueDate(deadlines) {
  const [nextDeadline] = listOpenDeadlines(deadlines);
  return nextDeadline ? getDeadlineDate(nextDeadline) : null;
}

/**
 * Adds or updates the deadline with changes.id.
 * @returns The project fields that change: `{ deadlines, dueDate }`.
 */
export function applyDeadlineChanges(deadlines, changes, nowMs) {
  const previous = deadlines.find(deadline => deadline.id === changes.id);
  const deadline = {
    title: '',
    completedAt: null,
    deleted: false,
    ...previous,
    ...changes,
    updatedAt: getNextUpdatedAt(previous?.updatedAt, nowMs),
  };
  const nextDeadlines = sortBy(
    [...deadlines.filter(other => other !== previous), deadline],
    'id',
  );
  return { deadlines: nextDeadlines, dueDate: getDueDate(nextDeadlines) };
}
