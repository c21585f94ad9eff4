import { Screen } from '../../components/common/Screen';
import { ClientDetail } from './ClientDetail';

export function ClientDetailScreen({ navigation, route }) {
  return (
    <Screen>
      <ClientDetail
        id={route.params.clientId}
        onBack={() => navigation.goBack()}
      />
    </Screen>
  );
}
