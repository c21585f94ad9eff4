import { Screen } from '../../components/common/Screen';
import { ProjectDetail } from './detail/ProjectDetail';

export function ProjectDetailScreen({ navigation, route }) {
  const { projectId } = route.params;
  return (
    <Screen>
      <ProjectDetail
        key={projectId}
        id={projectId}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
