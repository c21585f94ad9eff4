import { Screen } from '../../components/common/Screen';
import { TriggerWordDetail } from './TriggerWordDetail';

export function TriggerWordEditScreen({ navigation, route }) {
  return (
    <Screen>
      <TriggerWordDetail
        target={route.params ?? {}}
        onOpen={navigation.replaceParams}
        onBack={navigation.goBack}
        onDone={navigation.goBack}
      />
    </Screen>
  );
}
