import { ClientDetailScreen } from '../../screens/Clients/ClientDetailScreen';
import { ClientEditScreen } from '../../screens/Clients/ClientEditScreen';
import { ProjectDetailScreen } from '../../screens/Projects/ProjectDetailScreen';
import { ProjectEditScreen } from '../../screens/Projects/ProjectEditScreen';

export const PROJECT_ROUTES = {
  ProjectDetail: ProjectDetailScreen,
  ProjectEdit: ProjectEditScreen,
  ClientDetail: ClientDetailScreen,
  ClientEdit: ClientEditScreen,
};
