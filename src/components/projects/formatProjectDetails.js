/** Returns the line under a project's name: its client and matter number. */
export function formatProjectDetails(project, client) {
  return [client?.name, project.matterNumber].filter(Boolean).join(' · ');
}
