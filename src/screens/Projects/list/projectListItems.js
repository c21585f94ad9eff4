import { searchProjects } from '../../../domain/projects/searchProjects';

/** Returns groups with only the projects that match query, dropping a group that becomes empty. */
export function searchProjectGroups(groups, searchTextById, query) {
  return groups
    .map(group => ({
      ...group,
      projects: searchProjects(group.projects, searchTextById, query),
    }))
    .filter(group => group.projects.length > 0);
}

/** Flattens groups into the items of a virtualized list: a heading, then its projects. */
export function createProjectListItems(groups) {
  return groups.flatMap(({ id, projects }) => [
    { type: 'heading', id, projectCount: projects.length },
    ...projects.map((project, index) => ({
      type: 'project',
      id: project.id,
      project,
      isFirst: index === 0,
      isLast: index === projects.length - 1,
    })),
  ]);
}
