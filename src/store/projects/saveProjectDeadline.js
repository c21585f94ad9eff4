import { applyDeadlineChanges } from '../../domain/projects/projectDeadlines';
import { saveRecords } from '../records/saveRecords';
import { selectProject } from './projectSelectors';

/** Adds or updates one deadline, `{ id, ...changedFields }`, together with projectChanges. */
export function saveProjectDeadline(
  projectId,
  deadlineChanges,
  projectChanges = {},
) {
  return (dispatch, getState) => {
    const { deadlines } = selectProject(getState(), projectId);
    const deadlineFields = applyDeadlineChanges(
      deadlines,
      deadlineChanges,
      Date.now(),
    );
    dispatch(
      saveRecords({
        projects: [{ id: projectId, ...projectChanges, ...deadlineFields }],
      }),
    );
  };
}
