import {
  foldText,
  includesAllTerms,
  splitSearchTerms,
} from '../text/normalizeText';

/** Returns the folded text that a project search looks in. */
export function getProjectSearchText(project, client) {
  return foldText(
    [project.name, client?.name, project.matterNumber, ...project.aliases]
      .filter(Boolean)
      .join('\n'),
  );
}

/** Keeps the projects whose text in searchTextById contains every term of query. */
export function searchProjects(projects, searchTextById, query) {
  const terms = splitSearchTerms(query);
  return terms.length === 0
    ? projects
    : projects.filter(project =>
        includesAllTerms(searchTextById[project.id], terms),
      );
}
