import { getProjectSearchText } from '../../projects/searchProjects';
import { foldText, splitSearchTerms } from '../../text/normalizeText';
import { isOpenProject } from '../names/nameIndex';
import { getExactKey, getQualifiedName } from '../names/nameKeys';

const searchRowsByProject = new WeakMap();

/** searchText holds each word, and each name without its spaces, after a space. */
function createSearchRow(project, client) {
  const names = getProjectSearchText({ aliases: [], ...project }, client).split(
    '\n',
  );
  const compactNames = names.map(name => name.replace(/ /g, ''));
  return {
    project,
    client,
    searchText: ['', ...names, ...compactNames].join(' '),
    nameKey: getExactKey(project.name),
  };
}

/** Cached, because every keystroke searches all projects. */
function getSearchRow(project, client) {
  const row = searchRowsByProject.get(project);
  if (!row || row.client !== client) {
    searchRowsByProject.set(project, createSearchRow(project, client));
  }
  return searchRowsByProject.get(project);
}

function createSuggestion({ project, client, nameKey }, rows) {
  const isNameShared = rows.filter(row => row.nameKey === nameKey).length > 1;
  const name = isNameShared ? getQualifiedName(project, client) : project.name;
  return {
    type: 'project',
    label: project.name,
    detail: client?.name ?? '',
    // The quotes keep the words typed next from becoming part of the name.
    insertText: `@"${name}"`,
  };
}

/** Suggests the open projects that have a word starting with each word of the folded query. */
export function suggestProjects(query, { projects, clientsById }, maxCount) {
  const prefixes = splitSearchTerms(query).map(term => ` ${term}`);
  const rows = projects
    .filter(isOpenProject)
    .map(project => getSearchRow(project, clientsById[project.clientId]));
  const matchingRows = rows.filter(row =>
    prefixes.every(prefix => row.searchText.includes(prefix)),
  );
  const isAlreadyTyped =
    matchingRows.length === 1 &&
    query === `${foldText(matchingRows[0].project.name)} `;
  return isAlreadyTyped
    ? []
    : matchingRows.slice(0, maxCount).map(row => createSuggestion(row, rows));
}
