import isEqual from 'lodash-es/isEqual';
import {
  getClientFields,
  getClientFormValues,
} from '../../domain/projects/clientForm';
import { mergeFormEdits } from '../../domain/projects/mergeFormEdits';
import { createId, saveRecords } from '../records/saveRecords';
import { selectClientProjects } from './projectListSelectors';
import { selectClient } from './projectSelectors';

/**
 * Saves what the user changed in the client form, and returns the id. Without
 * clientId it creates the client; a client deleted meanwhile is restored.
 */
export function saveClientEdits({
  clientId = createId(),
  initialValues,
  editedValues,
}) {
  return (dispatch, getState) => {
    const client = selectClient(getState(), clientId);
    const currentValues = client && getClientFormValues(client);
    const values = mergeFormEdits({
      initialValues,
      editedValues,
      currentValues: currentValues ?? initialValues,
    });
    if (!isEqual(values, currentValues)) {
      const fields = getClientFields(values);
      dispatch(
        saveRecords({ clients: [{ id: clientId, ...fields, deleted: false }] }),
      );
    }
    return clientId;
  };
}

/** Deletes a client that no project references. Returns false, and changes nothing, otherwise. */
export function deleteClient(clientId) {
  return (dispatch, getState) => {
    if (selectClientProjects(getState(), clientId).length > 0) {
      return false;
    }
    dispatch(saveRecords({ clients: [{ id: clientId, deleted: true }] }));
    return true;
  };
}

export function restoreClient(clientId) {
  return saveRecords({ clients: [{ id: clientId, deleted: false }] });
}
