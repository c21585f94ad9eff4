import {
  foldText,
  includesAllTerms,
  splitSearchTerms,
} from '../text/normalizeText';

/** Keeps the clients whose name and code contain every term of query. */
export function searchClients(clients, query) {
  const terms = splitSearchTerms(query);
  return clients.filter(client =>
    includesAllTerms(foldText(`${client.name} ${client.code ?? ''}`), terms),
  );
}
