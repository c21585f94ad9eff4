/**
 * A deleted project stays visible while it has entries, and a deleted client
 * while it has visible projects, because another device may have added them
 * before it learned of the deletion.
 */
import { createSelector } from '@reduxjs/toolkit';
import keyBy from 'lodash-es/keyBy';
import mapValues from 'lodash-es/mapValues';
import sortBy from 'lodash-es/sortBy';
import { getProjectSearchText } from '../../domain/projects/searchProjects';
import { RECORD_DEFAULTS } from '../../domain/records/recordDefaults';
import { foldText } from '../../domain/text/normalizeText';
import { i18n } from '../../locales/i18n';
import {
  groupByProject,
  selectEntriesByMonth,
  selectTimers,
  STABLE_RESULT,
} from '../entries/entrySelectors';

const selectStoredProjects = state => state.records.projects;
const selectStoredClients = state => state.records.clients;

/** Completes a tombstone that was reduced to a marker without content. */
function fillMarker(record, collectionName) {
  return record.name
    ? record
    : {
        ...RECORD_DEFAULTS[collectionName],
        ...record,
        name: i18n.t(`common.deleted.${collectionName}`),
      };
}

function listVisibleRecords(recordsById, collectionName, isReferenced) {
  const records = Object.values(recordsById)
    .filter(record => !record.deleted || isReferenced(record.id))
    .map(record => fillMarker(record, collectionName));
  return sortBy(records, record => foldText(record.name));
}

const selectDeletedProjectIds = createSelector(
  [selectStoredProjects],
  projectsById =>
    Object.keys(projectsById).filter(id => projectsById[id].deleted),
);

const selectReferencedDeletedProjectIds = createSelector(
  [selectDeletedProjectIds, selectEntriesByMonth, selectTimers],
  (projectIds, entriesByMonth, timers) =>
    projectIds.filter(
      id =>
        timers.some(timer => timer.projectId === id) ||
        Object.values(entriesByMonth).some(month => groupByProject(month)[id]),
    ),
  STABLE_RESULT,
);

/** Visible projects, open and closed, by name. */
export const selectProjects = createSelector(
  [selectStoredProjects, selectReferencedDeletedProjectIds],
  (projectsById, referencedIds) =>
    listVisibleRecords(projectsById, 'projects', id =>
      referencedIds.includes(id),
    ),
);

/** Visible clients, by name. */
export const selectClients = createSelector(
  [selectStoredClients, selectProjects],
  (clientsById, projects) => {
    const referencedIds = new Set(projects.map(project => project.clientId));
    return listVisibleRecords(clientsById, 'clients', id =>
      referencedIds.has(id),
    );
  },
);

export const selectProjectsById = createSelector([selectProjects], projects =>
  keyBy(projects, 'id'),
);

export const selectClientsById = createSelector([selectClients], clients =>
  keyBy(clients, 'id'),
);

export const selectProject = (state, projectId) =>
  selectProjectsById(state)[projectId];

export const selectClient = (state, clientId) =>
  selectClientsById(state)[clientId];

export const selectProjectSearchTextById = createSelector(
  [selectProjectsById, selectClientsById],
  (projectsById, clientsById) =>
    mapValues(projectsById, project =>
      getProjectSearchText(project, clientsById[project.clientId]),
    ),
);
