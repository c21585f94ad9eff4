/**
 * Checks each record against the field limits, the stored records and the rest
 * of the paste. Each resolver returns `{ status, record }` or `{ error }`.
 */
import compact from 'lodash-es/compact';
import { resolveBillable } from '../entries/billable';
import {
  validateClient,
  validateEntry,
  validateProject,
  validateTriggerWord,
} from '../records/validation';
import { getNameKey } from '../text/normalizeText';
import { createCatalog } from './catalog';
import { createDuplicateCheck } from './duplicateEntries';

const NO_CLIENT_NAME = 'No client';

// The validators require an id, and a row is validated before it adds its parent record.
const PENDING_ID = 'pending';

/** Returns the first of a validator's errors as a row error, or undefined. */
function getFirstError(type, errors) {
  const [field] = Object.keys(errors);
  return field && { code: 'invalidField', type, field, reason: errors[field] };
}

function checkProject({ clientName, name, matterNumber }) {
  const project = { clientId: PENDING_ID, name, matterNumber };
  return (
    getFirstError('client', validateClient({ name: clientName })) ??
    getFirstError('project', validateProject(project))
  );
}

function resolveClient({ record }, { catalog }) {
  const error = getFirstError('client', validateClient(record));
  if (error) {
    return { error };
  }
  if (catalog.findClient(record.name)) {
    return { status: 'duplicate', record };
  }
  catalog.addClient(record);
  return { status: 'valid', record };
}

function resolveProject({ record, header }, { catalog }) {
  const needsClient = header && !record.clientName;
  if (needsClient && catalog.listMatchingProjects(record.name).length > 0) {
    return { status: 'duplicate', record };
  }
  const project = needsClient
    ? { ...record, clientName: NO_CLIENT_NAME }
    : record;
  const error = checkProject(project);
  if (error) {
    return { error };
  }
  if (catalog.findProject(project.clientName, project.name)) {
    return { status: 'duplicate', record: project };
  }
  const clientName = catalog.getClientName(catalog.addProject(project));
  return { status: 'valid', record: { ...project, clientName } };
}

function resolveWord({ record }, { wordKeys }) {
  const error = getFirstError('word', validateTriggerWord(record));
  if (error) {
    return { error };
  }
  const wordKey = getNameKey(record.word);
  const status = wordKeys.has(wordKey) ? 'duplicate' : 'valid';
  wordKeys.add(wordKey);
  return { status, record };
}

/** Returns `{ project }` or `{ error }`. Only a table's row may add its project. */
function findOrAddProject({ record, header }, catalog) {
  const { clientName, projectName: name, matterNumber } = record;
  const matches = clientName
    ? compact([catalog.findProject(clientName, name)])
    : catalog.listMatchingProjects(name);
  if (matches.length === 1) {
    return { project: matches[0] };
  }
  if (matches.length > 1) {
    const clientNames = matches.slice(0, 2).map(catalog.getClientName);
    return { error: { code: 'ambiguousProject', name, clientNames } };
  }
  if (!header) {
    return { error: { code: 'unknownProject', name } };
  }
  const fields = {
    clientName: clientName || NO_CLIENT_NAME,
    name,
    matterNumber,
  };
  const error = checkProject(fields);
  return error ? { error } : { project: catalog.addProject(fields) };
}

function resolveEntry(row, { catalog, claimStoredEntry, settings }) {
  const { date, durationMin, narrative, billable } = row.record;
  const entry = { projectId: PENDING_ID, date, durationMin, narrative };
  const fieldError = getFirstError('entry', validateEntry(entry));
  const { project, error } = fieldError
    ? { error: fieldError }
    : findOrAddProject(row, catalog);
  if (error) {
    return { error };
  }
  return {
    status: claimStoredEntry(project.id, row.record) ? 'duplicate' : 'valid',
    record: {
      type: 'entry',
      projectId: project.id,
      projectName: project.name,
      clientName: catalog.getClientName(project),
      date,
      durationMin,
      narrative,
      billable: resolveBillable({
        explicitBillable: billable,
        project,
        settings,
      }),
    },
  };
}

// The rows that can add a record come before the rows that refer to it.
const PASSES = [
  [resolveClient, ({ record }) => record.type === 'client'],
  [resolveProject, ({ record }) => record.type === 'project'],
  [resolveWord, ({ record }) => record.type === 'word'],
  [resolveEntry, ({ record }) => record.clientName],
  [resolveEntry, ({ header }) => header],
  [resolveEntry, () => true],
];

/**
 * Sets the status, record and error of each row that has no status, in place.
 * @returns `{ newClients, newProjects }`, the records that the valid rows add.
 */
export function resolveRows(rows, workspace) {
  const { entries, triggerWords, settings } = workspace;
  const catalog = createCatalog(workspace);
  const pastedEntries = rows
    .map(row => row.record)
    .filter(record => record?.type === 'entry');
  const context = {
    catalog,
    settings,
    wordKeys: new Set(triggerWords.map(({ word }) => getNameKey(word))),
    claimStoredEntry: createDuplicateCheck(entries, pastedEntries, catalog),
  };

  for (const [resolveRow, isInPass] of PASSES) {
    for (const row of rows.filter(other => !other.status && isInPass(other))) {
      const result = resolveRow(row, context);
      row.status = result.status ?? 'error';
      row.record = result.record ?? null;
      row.error = result.error ?? null;
    }
  }
  return { newClients: catalog.newClients, newProjects: catalog.newProjects };
}
