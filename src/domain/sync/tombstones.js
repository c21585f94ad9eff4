import pick from 'lodash-es/pick';
import { listEntries } from '../records/recordSet';

const RETENTION_MS = 90 * 24 * 60 * 60 * 1000;

/** The fields that a tombstone keeps after RETENTION_MS, by collection name. */
export const MARKER_FIELDS = {
  clients: ['id', 'updatedAt', 'deleted'],
  projects: ['id', 'updatedAt', 'deleted', 'clientId'],
  entries: ['id', 'updatedAt', 'deleted', 'date'],
  triggerWords: ['id', 'updatedAt', 'deleted'],
};

/**
 * A marker is a tombstone without content. It is kept forever, so that a device
 * that was offline for longer than RETENTION_MS cannot restore the record.
 */
export function isMarker(record) {
  return record.deleted && record.createdAt === undefined;
}

/**
 * Returns the markers that replace expired tombstones, as arrays by collection
 * name. A deleted parent that is still shown keeps its content.
 */
export function createExpiredMarkers(recordSet, nowMs) {
  const expiryTimestamp = new Date(nowMs - RETENTION_MS).toISOString();

  function createMarkers(collectionName, records, referencedIds = new Set()) {
    return records
      .filter(
        record =>
          record.deleted &&
          record.updatedAt < expiryTimestamp &&
          !isMarker(record) &&
          !referencedIds.has(record.id),
      )
      .map(record => pick(record, MARKER_FIELDS[collectionName]));
  }

  const entries = listEntries(recordSet.entries);
  const projects = Object.values(recordSet.projects);
  const referencedProjectIds = new Set(
    entries.filter(entry => !entry.deleted).map(entry => entry.projectId),
  );
  const referencedClientIds = new Set(
    projects
      .filter(
        project => !project.deleted || referencedProjectIds.has(project.id),
      )
      .map(project => project.clientId),
  );
  return {
    clients: createMarkers(
      'clients',
      Object.values(recordSet.clients),
      referencedClientIds,
    ),
    projects: createMarkers('projects', projects, referencedProjectIds),
    entries: createMarkers('entries', entries),
    triggerWords: createMarkers(
      'triggerWords',
      Object.values(recordSet.triggerWords),
    ),
  };
}
