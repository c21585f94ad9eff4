/** Returns an ISO timestamp after previousUpdatedAt, even when the clock is behind it. */
export function getNextUpdatedAt(previousUpdatedAt, nowMs) {
  const minimumMs = previousUpdatedAt ? Date.parse(previousUpdatedAt) + 1 : 0;
  return new Date(Math.max(nowMs, minimumMs)).toISOString();
}

/** Returns the next version of record, or a new record when it has no updatedAt. */
export function applyChanges(record, changes, nowMs) {
  const updatedAt = getNextUpdatedAt(record?.updatedAt, nowMs);
  return {
    createdAt: updatedAt,
    deleted: false,
    ...record,
    ...changes,
    updatedAt,
  };
}
