import isEqual from 'lodash-es/isEqual';
import omit from 'lodash-es/omit';
import {
  applyTypedDueDate,
  getProjectFormValues,
  mergeProjectEdits,
} from '../../domain/projects/projectEdit';
import { collapseWhitespace } from '../../domain/text/normalizeText';
import { getRestoreChanges } from '../entries/entryThunks';
import { createId, saveRecords } from '../records/saveRecords';
import { stopTimer } from '../timers/timerThunks';
import {
  selectProjectEntries,
  selectProjectTimers,
} from './projectEntrySelectors';
import { selectClient, selectProject } from './projectSelectors';
import { saveProjectForm } from './saveProjectForm';

/** Returns the form values of a project as it is now, or undefined when it is new or deleted. */
export function selectProjectFormValues(state, projectId) {
  const project = selectProject(state, projectId);
  return (
    project &&
    getProjectFormValues(project, selectClient(state, project.clientId))
  );
}

/**
 * Saves what the user changed in the project form, and returns the id. Without
 * projectId it creates the project; a project deleted meanwhile is restored.
 */
export function saveProjectEdits({
  projectId = createId(),
  initialValues,
  editedValues,
}) {
  return (dispatch, getState) => {
    const currentValues = selectProjectFormValues(getState(), projectId);
    const values = mergeProjectEdits({
      initialValues,
      editedValues,
      currentValues: currentValues ?? initialValues,
    });
    // A needless write would win over an edit that another device has yet to upload.
    if (isEqual(values, currentValues)) {
      return projectId;
    }
    const deadlineFields =
      editedValues.dueDate === initialValues.dueDate
        ? {}
        : applyTypedDueDate(
            getState().records.projects[projectId]?.deadlines ?? [],
            {
              deadlineId: initialValues.deadlineId,
              newDeadlineId: createId(),
              dueDate: editedValues.dueDate,
            },
            Date.now(),
          );
    return dispatch(
      saveProjectForm({
        ...omit(values, ['dueDate', 'deadlineId', 'aliasText']),
        ...deadlineFields,
        id: projectId,
        matterNumber: collapseWhitespace(values.matterNumber) || null,
        deleted: false,
      }),
    );
  };
}

export function reopenProject(projectId) {
  return saveRecords({ projects: [{ id: projectId, status: 'open' }] });
}

/** Stops and saves the project's timers, closes it, and returns the minutes that they billed. */
export function closeProject(projectId) {
  return (dispatch, getState) => {
    let savedMin = 0;
    for (const timer of selectProjectTimers(getState(), projectId)) {
      savedMin += dispatch(stopTimer(timer.id)) ?? 0;
    }
    dispatch(saveRecords({ projects: [{ id: projectId, status: 'closed' }] }));
    return savedMin;
  };
}

/** Restores a project that another device deleted and that is shown because it has time. */
export function restoreProject({ id, name }) {
  return saveRecords({ projects: [{ id, name, deleted: false }] });
}

/**
 * Deletes a project with the entries and timers in confirmedEntryIds. One that
 * sync brought after the confirmation is kept, and keeps the project visible.
 * @returns The input for saveRecords that undoes the deletion.
 */
export function deleteProject(project, confirmedEntryIds) {
  return (dispatch, getState) => {
    const confirmedIds = new Set(confirmedEntryIds);
    const entries = [
      ...selectProjectEntries(getState(), project.id),
      ...selectProjectTimers(getState(), project.id),
    ].filter(entry => confirmedIds.has(entry.id));
    dispatch(
      saveRecords({
        projects: [{ id: project.id, deleted: true }],
        entries: entries.map(({ id }) => ({ id, deleted: true })),
      }),
    );
    return {
      projects: [{ id: project.id, deleted: project.deleted }],
      entries: entries.map(getRestoreChanges),
    };
  };
}
