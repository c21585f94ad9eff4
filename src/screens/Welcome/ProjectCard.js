import { StyleSheet, View } from 'react-native';
import {
  EXAMPLE_CLIENTS,
  EXAMPLE_PROJECTS,
} from '../../components/examples/exampleRecords';
import { ClientAvatar } from '../../components/projects/ClientAvatar';
import { FloatingCard, PictureText } from './Illustration';

/** A picture of an example project's row. subtitle defaults to the client's name. */
export function ProjectCard({ projectId, subtitle, style, children }) {
  const project = EXAMPLE_PROJECTS.find(({ id }) => id === projectId);
  const client = EXAMPLE_CLIENTS.find(({ id }) => id === project.clientId);
  return (
    <FloatingCard style={style}>
      <ClientAvatar client={client} />
      <View style={styles.texts}>
        <PictureText variant="bodyBold">{project.name}</PictureText>
        <PictureText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle ?? client.name}
        </PictureText>
      </View>
      {children}
    </FloatingCard>
  );
}

const styles = StyleSheet.create({ texts: { flex: 1 } });
