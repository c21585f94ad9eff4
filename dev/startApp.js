import { AppRegistry } from 'react-native';
import { App } from '../App';
import { createAppStore } from '../src/store/createAppStore';
import { checkMicrophone } from '../src/store/device/deviceThunks';
import {
  flushStorage,
  waitForStorage,
} from '../src/store/persistence/storageThunks';
import { getFault } from './controls';
import { emulateFontScale } from './emulateFontScale';
import { createPreviewServices } from './previewServices';
import { loadScenario } from './scenarios';

/** Returns a name that lasts until the panel's reset clears localStorage. */
function getDatabaseName(scenario, device) {
  const key = `database:${scenario}:${device}`;
  const isNew = localStorage.getItem(key) === null;
  if (isNew) {
    localStorage.setItem(key, `hoursay-${scenario}-${device}-${Date.now()}`);
  }
  return { databaseName: localStorage.getItem(key), isNew };
}

/** On a phone, pressing a button leaves the focused field focused. */
function keepFocusOnPress(event) {
  if (event.target.closest('button')) {
    event.preventDefault();
  }
}

export async function startApp(rootTag, { scenario, device, fontScale }) {
  const { databaseName, isNew } = getDatabaseName(scenario, device);
  const services = createPreviewServices({ databaseName, scenario });
  const store = createAppStore(services);

  function applyControls() {
    Object.values(services.cloudStores).forEach(cloudStore =>
      cloudStore.setFault(getFault('cloudFault')),
    );
    store.dispatch(checkMicrophone());
  }
  applyControls();
  window.addEventListener('storage', applyControls);
  document.addEventListener('mousedown', keepFocusOnPress);

  if (isNew && (await store.dispatch(waitForStorage()))) {
    loadScenario(store, device === 'a' ? scenario : 'blank');
    await store.dispatch(flushStorage());
  }
  if (fontScale !== '1') {
    emulateFontScale(Number(fontScale));
  }

  // The browser tests and the console reach the running app through this.
  window.preview = {
    store,
    services,
    flushStorage: () => store.dispatch(flushStorage()),
  };
  AppRegistry.registerComponent('Hoursay', () => App);
  AppRegistry.runApplication('Hoursay', {
    rootTag,
    initialProps: { store, services },
  });
}
