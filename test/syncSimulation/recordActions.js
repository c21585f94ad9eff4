/** What a user does to records. Each action is `(device, world) => void`. */
import { applyDeadlineChanges } from '../../src/domain/projects/projectDeadlines';
import { listEntries } from '../../src/domain/records/recordSet';
import { isMarker } from '../../src/domain/sync/tombstones';
import { getNameKey } from '../../src/domain/text/normalizeText';
import {
  isTimer,
  toPaused,
  toRunning,
  toStopped,
} from '../../src/domain/timers/timer';
import { flushStorage } from '../../src/store/persistence/storageThunks';
import { saveRecords } from '../../src/store/records/saveRecords';

const CLIENT_NAMES = ['Harbor Co', 'harbor co', 'Reyes', 'REYES', 'Okafor'];
const WORDS = ['tc', 'TC', 'memo'];
const DATES = ['2025-01-31', '2025-02-01', '2025-03-15', '2025-04-02'];

/** The field in which each collection carries the label of its last edit. */
export const LABEL_FIELDS = {
  clients: 'code',
  projects: 'matterNumber',
  entries: 'narrative',
  triggerWords: 'expansion',
};

function listRecords(device, collectionName) {
  const { records } = device.store.getState();
  return collectionName === 'entries'
    ? listEntries(records.entries)
    : Object.values(records[collectionName]);
}

function listLiveRecords(device, collectionName) {
  return listRecords(device, collectionName).filter(record => !record.deleted);
}

/** Saves changes to record, or a new record when record is null. */
function saveEdit(device, world, collectionName, record, changes) {
  const id = record?.id ?? world.createId();
  const labelField = LABEL_FIELDS[collectionName];
  const edit = world.history.addEdit({
    device,
    collectionName,
    id,
    parentLabel: record?.[labelField],
    changes,
  });
  device.store.dispatch(
    saveRecords({
      [collectionName]: [{ id, ...changes, [labelField]: edit.label }],
    }),
  );
  device.store.dispatch(flushStorage()).then(isStored => {
    edit.isStored = isStored;
  });
}

/** Returns the action that changes one random live record that passes isEligible. */
function createEditAction(collectionName, getChanges, isEligible = () => true) {
  return (device, world) => {
    const record = world.random.pickItem(
      listLiveRecords(device, collectionName).filter(isEligible),
    );
    if (record) {
      const changes = getChanges(record, world);
      saveEdit(device, world, collectionName, record, changes);
    }
  };
}

/** The app's forms refuse a name that the device already has. */
function createNamedAction(collectionName, nameField, names) {
  return (device, world) => {
    const name = world.random.pickItem(names);
    const records = listLiveRecords(device, collectionName);
    if (
      records.some(other => getNameKey(other[nameField]) === getNameKey(name))
    ) {
      return;
    }
    const renamedRecord = world.random.isTrue(0.2)
      ? world.random.pickItem(records)
      : null;
    saveEdit(device, world, collectionName, renamedRecord, {
      [nameField]: name,
    });
  };
}

export const saveClient = createNamedAction('clients', 'name', CLIENT_NAMES);
export const saveTriggerWord = createNamedAction('triggerWords', 'word', WORDS);

export function addProject(device, world) {
  const client = world.random.pickItem(listLiveRecords(device, 'clients'));
  if (client) {
    saveEdit(device, world, 'projects', null, {
      clientId: client.id,
      name: world.createId(),
    });
  }
}

function createEntryAction(getStateFields) {
  return (device, world) => {
    const project = world.random.pickItem(listLiveRecords(device, 'projects'));
    if (project) {
      saveEdit(device, world, 'entries', null, {
        projectId: project.id,
        date: world.random.pickItem(DATES),
        billable: true,
        source: 'text',
        ...getStateFields(),
      });
    }
  };
}

export const addEntry = createEntryAction(() => toStopped(30));
export const startTimer = createEntryAction(() => toRunning(0, Date.now()));

export const pauseOrResumeTimer = createEditAction(
  'entries',
  timer =>
    timer.state === 'running' ? toPaused(1000) : toRunning(1000, Date.now()),
  isTimer,
);
export const stopTimer = createEditAction(
  'entries',
  () => toStopped(12),
  isTimer,
);
export const moveEntry = createEditAction('entries', (entry, { random }) => ({
  date: random.pickItem(DATES),
}));
export const deleteEntry = createEditAction('entries', () => ({
  deleted: true,
}));
export const deleteTriggerWord = createEditAction('triggerWords', () => ({
  deleted: true,
}));

export const addDeadline = createEditAction('projects', (project, world) => {
  const deadline = {
    id: world.createId(),
    dueAt: world.random.pickItem(DATES),
  };
  return applyDeadlineChanges(project.deadlines, deadline, Date.now());
});

export function undoEntryDeletion(device, world) {
  const entry = world.random.pickItem(
    listRecords(device, 'entries').filter(
      record => record.deleted && !isMarker(record) && !isTimer(record),
    ),
  );
  if (entry) {
    saveEdit(device, world, 'entries', entry, { deleted: false });
  }
}

export function deleteProjectWithEntries(device, world) {
  const project = world.random.pickItem(listLiveRecords(device, 'projects'));
  if (project) {
    listLiveRecords(device, 'entries')
      .filter(entry => entry.projectId === project.id)
      .forEach(entry =>
        saveEdit(device, world, 'entries', entry, { deleted: true }),
      );
    saveEdit(device, world, 'projects', project, { deleted: true });
  }
}

export function deleteUnusedClient(device, world) {
  const projects = listLiveRecords(device, 'projects');
  const deleteClient = createEditAction(
    'clients',
    () => ({ deleted: true }),
    client => !projects.some(project => project.clientId === client.id),
  );
  deleteClient(device, world);
}
