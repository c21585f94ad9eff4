import { act, fireEvent, screen } from '@testing-library/react-native';
import { listEntries } from '../src/domain/records/recordSet';
import { advanceTime, press, typeText } from './renderApp';

const HOLD_MS = 1000;

export function getMic() {
  return screen.getByRole('button', { name: 'Dictate an entry' });
}

export async function holdMic({ services }, transcript) {
  fireEvent(getMic(), 'pressIn', { nativeEvent: { pageX: 350 } });
  await advanceTime(HOLD_MS);
  act(() => services.transcriber.hear(transcript));
}

/** Fires an event on the mic, which the listening panel hides from accessibility while it is held. */
export async function fireMicEvent(eventName, event) {
  fireEvent(
    screen.getByLabelText('Dictate an entry', { includeHiddenElements: true }),
    eventName,
    event,
  );
  await advanceTime();
}

export async function dictate(app, transcript) {
  await holdMic(app, transcript);
  await fireMicEvent('pressOut');
}

export async function typeEntry(text) {
  await typeText('Type an entry…', text);
  await press('Review typed entry');
}

export function closeSheet() {
  return press('Close');
}

/** Returns the entries and timers that are not deleted. */
export function listLiveEntries({ store }) {
  return listEntries(store.getState().records.entries).filter(
    entry => !entry.deleted,
  );
}
