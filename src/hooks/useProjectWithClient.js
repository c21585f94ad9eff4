import { useSelector } from 'react-redux';
import {
  selectClient,
  selectProject,
} from '../store/projects/projectSelectors';

/** Returns `{ project, client }`; both are undefined when projectId is null or deleted. */
export function useProjectWithClient(projectId) {
  const project = useSelector(state => selectProject(state, projectId));
  const client = useSelector(state => selectClient(state, project?.clientId));
  return { project, client };
}
