import memoize from 'lodash-es/memoize';
import { getNameKey } from '../text/normalizeText';

/**
 * Indexes the stored clients and projects by name, together with those that
 * the paste adds. An added record has a provisional id until it is saved.
 */
export function createCatalog({ clients, projects }) {
  const getKey = memoize(getNameKey);
  const clientsById = new Map();
  const clientsByName = new Map();
  const projectsByPath = new Map();
  const projectsByName = new Map();
  const projectsByReference = new Map();
  const primaryIdByProjectId = new Map();
  const newClients = [];
  const newProjects = [];

  function getPathKey(clientName, projectName) {
    return `${getKey(clientName)}\n${getKey(projectName)}`;
  }

  function appendProject(projectsByKey, text, project) {
    const key = getKey(text);
    if (!projectsByKey.has(key)) {
      projectsByKey.set(key, []);
    }
    projectsByKey.get(key).push(project);
  }

  function getClientName(project) {
    return clientsById.get(project.clientId)?.name ?? '';
  }

  function indexClient(client) {
    clientsById.set(client.id, client);
    clientsByName.set(getKey(client.name), client);
  }

  function indexProject(project) {
    const clientName = getClientName(project);
    const pathKey = getPathKey(clientName, project.name);
    // Two devices can each create the same project before they sync.
    const primary = projectsByPath.get(pathKey) ?? project;
    primaryIdByProjectId.set(project.id, primary.id);
    if (primary !== project) {
      return;
    }
    projectsByPath.set(pathKey, project);
    appendProject(projectsByName, project.name, project);
    appendProject(
      projectsByReference,
      `${clientName} / ${project.name}`,
      project,
    );
    if (project.matterNumber) {
      appendProject(projectsByReference, project.matterNumber, project);
    }
  }

  function findClient(name) {
    return clientsByName.get(getKey(name));
  }

  function addClient({ name, code = null }) {
    const client = { id: `new-client-${newClients.length}`, name, code };
    newClients.push(client);
    indexClient(client);
    return client;
  }

  /** Also adds the client when it is unknown. */
  function addProject({ clientName, name, matterNumber, dueDate = null }) {
    const client = findClient(clientName) ?? addClient({ name: clientName });
    const id = `new-project-${newProjects.length}`;
    const project = { id, clientId: client.id, name, matterNumber, dueDate };
    newProjects.push(project);
    indexProject(project);
    return project;
  }

  clients.forEach(indexClient);
  projects.forEach(indexProject);

  return {
    newClients,
    newProjects,
    addClient,
    addProject,
    findClient,
    getClientName,
    findProject: (clientName, name) =>
      projectsByPath.get(getPathKey(clientName, name)),
    /** Matches by name, or else by matter number or by "Client / Project". */
    listMatchingProjects: text =>
      projectsByName.get(getKey(text)) ??
      projectsByReference.get(getKey(text)) ??
      [],
    /** Returns one id for all the projects that share a client name and a name. */
    getPrimaryProjectId: projectId => primaryIdByProjectId.get(projectId),
  };
}
