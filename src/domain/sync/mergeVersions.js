/**
 * Merges two versions of one record. The result does not depend on which
 * device holds which version, and it is the `local` object itself when the
 * remote version adds nothing.
 */
import isEqual from 'lodash-es/isEqual';
import sortBy from 'lodash-es/sortBy';
import { getDueDate } from '../projects/projectDeadlines';
import { isTimer } from '../timers/timer';
import { isMarker } from './tombstones';

function compareValues(left, right) {
  if (left === right) {
    return 0;
  }
  return left < right ? -1 : 1;
}

function getDeletionRank(record) {
  if (!record.deleted) {
    return 0;
  }
  return isMarker(record) ? 2 : 1;
}

function hasSameFields(local, remote) {
  for (const field in remote) {
    if (local[field] !== remote[field]) {
      return false;
    }
  }
  return Object.keys(local).length === Object.keys(remote).length;
}

/** A total order; the greater version wins. */
function compareVersions(left, right) {
  return (
    compareValues(left.updatedAt, right.updatedAt) ||
    compareValues(getDeletionRank(left), getDeletionRank(right)) ||
    compareValues(left.repairCount ?? 0, right.repairCount ?? 0) ||
    compareValues(JSON.stringify(left), JSON.stringify(right))
  );
}

function mergeVersions(local, remote) {
  // Nearly all pairs are equal, and this test is far cheaper than the order.
  if (hasSameFields(local, remote)) {
    return local;
  }
  return compareVersions(local, remote) >= 0 ? local : remote;
}

function isActiveTimer(entry) {
  return isTimer(entry) && !entry.deleted;
}

/** A stopped or deleted timer beats a running or paused one, whatever the timestamps. */
function mergeEntryVersions(local, remote) {
  if (isActiveTimer(local) !== isActiveTimer(remote)) {
    return isActiveTimer(local) ? remote : local;
  }
  return mergeVersions(local, remote);
}

function mergeDeadlines(localDeadlines = [], remoteDeadlines = []) {
  const deadlinesById = new Map();
  for (const deadline of [...localDeadlines, ...remoteDeadlines]) {
    const other = deadlinesById.get(deadline.id);
    deadlinesById.set(
      deadline.id,
      other ? mergeVersions(other, deadline) : deadline,
    );
  }
  return sortBy([...deadlinesById.values()], 'id');
}

function omitDeadlines({ deadlines, dueDate, ...fields }) {
  return fields;
}

/** Deadlines merge by id, so that one added on another device is never overwritten. */
function mergeProjectVersions(local, remote) {
  if (JSON.stringify(local) === JSON.stringify(remote)) {
    return local;
  }
  const winner =
    compareVersions(omitDeadlines(local), omitDeadlines(remote)) >= 0
      ? local
      : remote;
  if (isMarker(winner)) {
    return winner;
  }
  const deadlines = mergeDeadlines(local.deadlines, remote.deadlines);
  return isEqual(deadlines, winner.deadlines)
    ? winner
    : { ...winner, deadlines, dueDate: getDueDate(deadlines) };
}

export const VERSION_MERGERS = {
  clients: mergeVersions,
  projects: mergeProjectVersions,
  entries: mergeEntryVersions,
  triggerWords: mergeVersions,
};
