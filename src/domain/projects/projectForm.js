/** A project form names its client, and a name that no client has creates one. */
import pickBy from 'lodash-es/pickBy';
import { validateClient, validateProject } from '../records/validation';
import { getNameKey } from '../text/normalizeText';

const NEW_CLIENT_ID = 'new-client';

export function findClientByName(clients, name) {
  const nameKey = getNameKey(name);
  return clients.find(client => getNameKey(client.name) === nameKey);
}

/** values holds project fields, with clientName instead of clientId. */
export function validateProjectForm(values, { clients, projects }) {
  const clientId =
    findClientByName(clients, values.clientName)?.id ?? NEW_CLIENT_ID;
  return pickBy({
    ...validateProject({ ...values, clientId }, projects),
    clientName: validateClient({ name: values.clientName }).name,
  });
}
