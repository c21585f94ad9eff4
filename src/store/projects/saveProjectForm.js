import { findClientByName } from '../../domain/projects/projectForm';
import { collapseWhitespace } from '../../domain/text/normalizeText';
import { createId, saveRecords } from '../records/saveRecords';
import { selectClients } from './projectSelectors';

/**
 * Saves values that passed validateProjectForm, with a new client when
 * clientName is unknown. Without an id it creates the project. Returns the id.
 */
export function saveProjectForm({
  id = createId(),
  name,
  clientName,
  ...fields
}) {
  return (dispatch, getState) => {
    const existingClient = findClientByName(
      selectClients(getState()),
      clientName,
    );
    const client = existingClient ?? {
      id: createId(),
      name: collapseWhitespace(clientName),
    };
    dispatch(
      saveRecords({
        clients: existingClient ? [] : [client],
        projects: [
          {
            ...fields,
            id,
            name: collapseWhitespace(name),
            clientId: client.id,
          },
        ],
      }),
    );
    return id;
  };
}
