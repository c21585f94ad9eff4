// Hermes lacks crypto.getRandomValues and Intl.PluralRules; uuid and i18next need them first.
import 'react-native-get-random-values';
import 'intl-pluralrules';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name as appName } from './app.json';
import googleSignIn from './googleSignIn.json';
import { createNativeServices } from './src/services/createNativeServices';
import { createAppStore } from './src/store/createAppStore';
import { registerTimerActions } from './src/store/notifications/timerActions';

// A notification button can start the app without rendering it, so the store lives outside React.
const services = createNativeServices({ googleSignIn });
const store = createAppStore(services);
store.dispatch(registerTimerActions());
services.files.clearSharedFiles();

function Root() {
  return <App store={store} services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
