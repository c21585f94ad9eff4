import { applyDeadlineChanges } from '../projects/projectDeadlines';

export function listValidRecords(rows, type) {
  return rows
    .filter(row => row.status === 'valid' && row.record.type === type)
    .map(row => row.record);
}

/**
 * Returns the records that a preview from parseImport adds, by collection, as
 * saveRecords takes them.
 */
export function createImportChanges(
  { rows, newClients, newProjects },
  { createId, nowMs },
) {
  const idByProvisionalId = new Map(
    [...newClients, ...newProjects].map(record => [record.id, createId()]),
  );
  const resolveId = id => idByProvisionalId.get(id) ?? id;
  const createDeadlineFields = dueAt =>
    dueAt && applyDeadlineChanges([], { id: createId(), dueAt }, nowMs);

  return {
    clients: newClients.map(client => ({
      ...client,
      id: resolveId(client.id),
    })),
    projects: newProjects.map(project => ({
      ...project,
      ...createDeadlineFields(project.dueDate),
      id: resolveId(project.id),
      clientId: resolveId(project.clientId),
    })),
    entries: listValidRecords(rows, 'entry').map(entry => ({
      id: createId(),
      projectId: resolveId(entry.projectId),
      date: entry.date,
      durationMin: entry.durationMin,
      narrative: entry.narrative,
      billable: entry.billable,
      source: 'import',
    })),
    triggerWords: listValidRecords(rows, 'word').map(({ word, expansion }) => ({
      id: createId(),
      word,
      expansion,
    })),
  };
}
