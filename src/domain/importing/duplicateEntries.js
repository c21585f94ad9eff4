import groupBy from 'lodash-es/groupBy';
import memoize from 'lodash-es/memoize';
import { getNameKey } from '../text/normalizeText';

function getGroupKey(projectId, { date, durationMin }) {
  return `${projectId} ${date} ${durationMin}`;
}

/**
 * Returns a function that says whether a pasted entry is already stored. Each
 * stored entry accounts for one pasted entry, since identical entries can be
 * real. A pasted entry with a null billable status matches either status.
 */
export function createDuplicateCheck(storedEntries, pastedEntries, catalog) {
  const pastedDates = new Set(pastedEntries.map(entry => entry.date));
  const entriesByGroup = groupBy(
    storedEntries.filter(entry => pastedDates.has(entry.date)),
    entry => getGroupKey(catalog.getPrimaryProjectId(entry.projectId), entry),
  );
  // Narratives are costly to normalize, so a group is indexed on first use.
  const getEntriesByNarrative = memoize(
    groupKey =>
      new Map(
        Object.entries(
          groupBy(entriesByGroup[groupKey], entry =>
            getNameKey(entry.narrative),
          ),
        ),
      ),
  );

  return function claimStoredEntry(projectId, entry) {
    const groupKey = getGroupKey(projectId, entry);
    if (!entriesByGroup[groupKey]) {
      return false;
    }
    const candidates =
      getEntriesByNarrative(groupKey).get(getNameKey(entry.narrative)) ?? [];
    const index = candidates.findIndex(
      candidate =>
        (entry.billable ?? candidate.billable) === candidate.billable,
    );
    if (index !== -1) {
      candidates.splice(index, 1);
    }
    return index !== -1;
  };
}
