import { collapseWhitespace } from '../text/normalizeText';

/** client is undefined for a new client. */
export function getClientFormValues(client) {
  return {
    name: client?.name ?? '',
    code: client?.code ?? '',
    notes: client?.notes ?? '',
  };
}

export function getClientFields({ name, code, notes }) {
  return {
    name: collapseWhitespace(name),
    code: collapseWhitespace(code) || null,
    notes: notes.trim() || null,
  };
}
