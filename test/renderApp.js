import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Dimensions } from 'react-native';
import { App } from '../App';
import { createAppStore } from '../src/store/createAppStore';
import {
  flushStorage,
  waitForStorage,
} from '../src/store/persistence/storageThunks';
import { saveRecords } from '../src/store/records/saveRecords';
import { settingsChanged } from '../src/store/settings/settingsSlice';
import { createTestServices } from './createTestServices';
import { TODAY } from './harborPractice';

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

// Long enough for one sheet to close and the next to accept taps.
const SETTLE_MS = 600;

/** React renders when act ends, so time passes in two halves: timers that the first starts run in the second. */
export async function advanceTime(durationMs = SETTLE_MS) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
  await act(() => jest.advanceTimersByTimeAsync(durationMs / 2));
}

async function mountApp(store, services) {
  const view = render(<App store={store} services={services} />);
  await advanceTime();
  return { store, services, view };
}

/**
 * Launches the whole app on a phone, with fake timers, after the welcome pages.
 * records is input for saveRecords; services overrides some test services.
 */
export async function renderApp({
  records = {},
  settings,
  services: overrides,
  now = `${TODAY}T10:00:00`,
} = {}) {
  jest.useFakeTimers({ now: new Date(now) });
  Dimensions.set({ window: PHONE_WINDOW, screen: PHONE_WINDOW });
  const services = createTestServices(overrides);
  const store = createAppStore(services);
  if (await store.dispatch(waitForStorage())) {
    store.dispatch(saveRecords(records));
    store.dispatch(settingsChanged({ hasSeenWelcome: true, ...settings }));
    await store.dispatch(flushStorage());
  }
  return mountApp(store, services);
}

/** Kills app without a flush, lets downtimeMs pass, and launches it on the same storage. */
export function restartApp({ services, view }, { downtimeMs = 0 } = {}) {
  view.unmount();
  jest.clearAllTimers();
  jest.setSystemTime(Date.now() + downtimeMs);
  return mountApp(createAppStore(services), services);
}

export async function press(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export function openTab(name) {
  return press(name, 'tab');
}

export async function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Runs a swipe action of a row through its accessibility action. */
export async function runRowAction(rowName, actionName) {
  fireEvent(
    screen.getByRole('button', { name: rowName }),
    'accessibilityAction',
    { nativeEvent: { actionName } },
  );
  await advanceTime();
}

/** Picks a local `YYYY-MM-DDTHH:mm` in the open date picker dialog. */
export async function pickDate(dateTime) {
  fireEvent(
    screen.getByTestId('date-time-picker'),
    'valueChange',
    {},
    new Date(dateTime),
  );
  fireEvent.press(screen.getAllByRole('button', { name: 'Done' }).at(-1));
  await advanceTime();
}

/** Reports 'active' or 'background' to the app that was launched last. */
export async function setAppState(appState) {
  const [, listener] = AppState.addEventListener.mock.calls.findLast(
    ([event]) => event === 'change',
  );
  act(() => listener(appState));
  await advanceTime();
}

/** Presses the element that getElement finds twice, 200 ms apart. */
export async function doubleTap(getElement) {
  fireEvent.press(getElement());
  await advanceTime(200);
  fireEvent.press(getElement());
  await advanceTime();
}
