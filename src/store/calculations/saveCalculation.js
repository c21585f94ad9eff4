import { saveProjectDeadline } from '../projects/saveProjectDeadline';
import { createId } from '../records/saveRecords';
import { calculationsSaved } from './calculationsSlice';

/** Stores calculation, adds its result to the project's deadlines and makes the project urgent. */
export function saveCalculation(calculation, projectId) {
  return dispatch => {
    const deadlineId = createId();
    dispatch(
      saveProjectDeadline(
        projectId,
        {
          id: deadlineId,
          title: calculation.title,
          dueAt: calculation.resultAt,
        },
        { urgency: 'high' },
      ),
    );
    const createdAt = new Date().toISOString();
    dispatch(
      calculationsSaved([
        { ...calculation, id: createId(), projectId, deadlineId, createdAt },
      ]),
    );
  };
}
