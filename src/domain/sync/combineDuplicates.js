/**
 * Two devices can each create a client or a trigger word with the same name.
 * The functions here pick the same survivor on every device.
 */
import groupBy from 'lodash-es/groupBy';
import orderBy from 'lodash-es/orderBy';
import sortBy from 'lodash-es/sortBy';
import { upsertRecords } from '../records/recordSet';
import { getNameKey } from '../text/normalizeText';

/**
 * Keeps updatedAt, so that an automatic change never outranks a user's edit.
 * repairCount ranks the result above the version that it was made from.
 */
function repairRecord(record, changes) {
  return { ...record, ...changes, repairCount: (record.repairCount ?? 0) + 1 };
}

function listDuplicateGroups(records, nameField) {
  return Object.values(
    groupBy(records, record => getNameKey(record[nameField])),
  ).filter(group => group.length > 1);
}

function deleteRecords(records) {
  return records.map(record => repairRecord(record, { deleted: true }));
}

function appendNotes(notes, otherNotes) {
  if (!otherNotes || notes?.includes(otherNotes)) {
    return notes;
  }
  return notes ? `${notes}\n${otherNotes}` : otherNotes;
}

function absorbClients(survivor, duplicates) {
  const code =
    [survivor, ...duplicates].find(client => client.code)?.code ??
    survivor.code;
  const notes = duplicates
    .map(client => client.notes)
    .reduce(appendNotes, survivor.notes);
  return code === survivor.code && notes === survivor.notes
    ? []
    : [repairRecord(survivor, { code, notes })];
}

/**
 * The oldest live client survives and takes over the projects of the others.
 * Deleted clients take part because an offline device can still add projects
 * to them.
 */
function combineClients(recordSet) {
  const namedClients = Object.values(recordSet.clients).filter(
    client => client.name,
  );
  const clients = [];
  const survivorIds = new Map();
  for (const group of listDuplicateGroups(namedClients, 'name')) {
    const [survivor, ...others] = sortBy(group, ['deleted', 'createdAt', 'id']);
    const duplicates = others.filter(client => !client.deleted);
    clients.push(
      ...absorbClients(survivor, duplicates),
      ...deleteRecords(duplicates),
    );
    others.forEach(client => survivorIds.set(client.id, survivor.id));
  }
  const projects = Object.values(recordSet.projects)
    .filter(project => survivorIds.has(project.clientId))
    .map(project =>
      repairRecord(project, { clientId: survivorIds.get(project.clientId) }),
    );
  return { clients, projects };
}

/** The most recently edited trigger word survives. */
function combineTriggerWords(recordSet) {
  const liveWords = Object.values(recordSet.triggerWords).filter(
    triggerWord => !triggerWord.deleted,
  );
  return listDuplicateGroups(liveWords, 'word').flatMap(group =>
    deleteRecords(orderBy(group, ['updatedAt', 'id'], ['desc']).slice(1)),
  );
}

export function combineDuplicates(recordSet) {
  return upsertRecords(recordSet, {
    ...combineClients(recordSet),
    triggerWords: combineTriggerWords(recordSet),
  });
}
