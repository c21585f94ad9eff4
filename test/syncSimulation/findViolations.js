import isEqual from 'lodash-es/isEqual';
import uniqBy from 'lodash-es/uniqBy';
import { findEntry, listEntries } from '../../src/domain/records/recordSet';
import { serializeCloudFile } from '../../src/domain/sync/cloudFile';
import { getNameKey } from '../../src/domain/text/normalizeText';
import { isTimer } from '../../src/domain/timers/timer';
import {
  selectClientsById,
  selectProjectsById,
} from '../../src/store/projects/projectSelectors';
import {
  selectDatasetId,
  selectSyncStatus,
} from '../../src/store/sync/syncSelectors';
import { selectCustomTriggerWords } from '../../src/store/triggerWords/triggerWordSelectors';
import { LABEL_FIELDS } from './recordActions';

async function holdsCloudFile({ store, account }) {
  const state = store.getState();
  const json = await serializeCloudFile(state.records, selectDatasetId(state));
  return (
    selectSyncStatus(state) === 'synced' && isEqual(account.getFiles(), [json])
  );
}

/** Resolves whether every device shows Synced and holds exactly the content of its cloud file. */
export async function hasConverged(devices) {
  return (await Promise.all(devices.map(holdsCloudFile))).every(Boolean);
}

/** The final record must be the edit itself, a later edit or a concurrent one. */
function checkEdit(edit, records, history) {
  const { collectionName, id, changes } = edit;
  const record =
    collectionName === 'entries'
      ? findEntry(records.entries, id)
      : records[collectionName][id];
  if (!record) {
    return changes.deleted ? null : 'lost record';
  }
  if (record.deleted) {
    return history.canEndDeleted(edit) ? null : 'lost record';
  }
  if (history.isAncestor(record[LABEL_FIELDS[collectionName]], edit)) {
    return changes.deleted ? 'restored deletion' : 'lost edit';
  }
  if (isTimer(record) && (changes.deleted || changes.state === 'saved')) {
    return 'restarted timer';
  }
  const hasLostDeadline = changes.deadlines?.some(
    deadline => !record.deadlines.some(other => other.id === deadline.id),
  );
  return hasLostDeadline && !history.wasEverDeleted(id)
    ? 'lost deadline'
    : null;
}

function hasOrphan(state) {
  const projectsById = selectProjectsById(state);
  const clientsById = selectClientsById(state);
  return (
    listEntries(state.records.entries).some(
      entry => !entry.deleted && !projectsById[entry.projectId],
    ) ||
    Object.values(projectsById).some(project => !clientsById[project.clientId])
  );
}

function hasDuplicateName(state) {
  // A client that is shown from a marker has no name of its own.
  const clientNames = Object.keys(selectClientsById(state))
    .map(id => state.records.clients[id].name)
    .filter(Boolean);
  const words = selectCustomTriggerWords(state).map(({ word }) => word);
  return [clientNames, words].some(
    names => uniqBy(names, getNameKey).length < names.length,
  );
}

function hasRepeatedEntry({ records }) {
  const entries = listEntries(records.entries);
  return uniqBy(entries, 'id').length < entries.length;
}

/** Resolves the names of the guarantees that the final state breaks. */
export async function findViolations({ devices, history }) {
  if (!(await hasConverged(devices))) {
    return ['divergence'];
  }
  const state = devices[0].store.getState();
  return [
    // Clients and trigger words are left out, since duplicates are deleted on purpose.
    ...history
      .listDurableEdits()
      .filter(edit => ['entries', 'projects'].includes(edit.collectionName))
      .map(edit => checkEdit(edit, state.records, history)),
    hasOrphan(state) && 'orphan',
    hasDuplicateName(state) && 'duplicate name',
    hasRepeatedEntry(state) && 'entry in two months',
  ].filter(Boolean);
}
