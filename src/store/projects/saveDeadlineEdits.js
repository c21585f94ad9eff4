import isEqual from 'lodash-es/isEqual';
import {
  getDeadlineFields,
  getDeadlineFormValues,
} from '../../domain/projects/deadlineForm';
import { mergeFormEdits } from '../../domain/projects/mergeFormEdits';
import { selectProject } from './projectSelectors';
import { saveProjectDeadline } from './saveProjectDeadline';

/** Saves what the user changed in the deadline form. An unknown deadlineId adds a deadline. */
export function saveDeadlineEdits({
  projectId,
  deadlineId,
  initialValues,
  editedValues,
}) {
  return (dispatch, getState) => {
    if (isEqual(editedValues, initialValues)) {
      return;
    }
    const deadline = selectProject(getState(), projectId).deadlines.find(
      ({ id }) => id === deadlineId,
    );
    const values = mergeFormEdits({
      initialValues,
      editedValues,
      currentValues: getDeadlineFormValues(deadline),
    });
    dispatch(
      saveProjectDeadline(projectId, {
        id: deadlineId,
        ...getDeadlineFields(values),
        deleted: false,
      }),
    );
  };
}
