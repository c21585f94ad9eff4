import { Screen } from '../../components/common/Screen';
import { GroupEntries } from './GroupEntries';

/** Route parameters: `{ reportFilter, groupBy, groupId }`. */
export function ReportGroupScreen({ navigation, route }) {
  return (
    <Screen>
      <GroupEntries {...route.params} onBack={navigation.goBack} />
    </Screen>
  );
}
