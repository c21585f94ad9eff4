import { act, fireEvent, screen } from '@testing-library/react-native';
import { createTestServices } from '../../../test/createTestServices';
import { HARBOR_RECORDS } from '../../../test/harborPractice';
import {
  dictate,
  fireMicEvent,
  getMic,
  holdMic,
} from '../../../test/logActions';
import {
  advanceTime,
  press,
  renderApp,
  restartApp,
  setAppState,
} from '../../../test/renderApp';

const DICTATION = 'Point five on the Lease Dispute, reviewed the draft lease';

function renderWithPermissions(overrides) {
  return renderApp({
    services: {
      permissions: { ...createTestServices().permissions, ...overrides },
    },
  });
}

test('a dictated entry is in the totals after a restart', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });
  await dictate(app, DICTATION);
  await press('Save');

  await restartApp(app);

  expect(
    screen.getByLabelText('0.5 hours: 0.5 billable, 0.0 non-billable'),
  ).toBeOnTheScreen();
});

test('shows the recognized project while the user speaks', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });
  await holdMic(app, 'Point five on the Lease Dispute');
  expect(screen.getByText('Lease Dispute · Harbor Co')).toBeOnTheScreen();
});

test('passes the locale and the names to the recognizer', async () => {
  const app = await renderApp({
    records: HARBOR_RECORDS,
    settings: { locale: 'en-GB' },
  });
  await holdMic(app, '');
  expect(app.services.transcriber.start).toHaveBeenCalledWith('en-GB', {
    hints: expect.arrayContaining(['Lease Dispute', 'Harbor Co']),
  });
});

test('a tap keeps listening until a second tap', async () => {
  const { services } = await renderApp({ records: HARBOR_RECORDS });
  fireEvent(getMic(), 'pressIn', { nativeEvent: { pageX: 350 } });
  await fireMicEvent('pressOut');
  await advanceTime(2000);
  act(() => services.transcriber.hear(DICTATION));

  await press('Finish dictation');

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
    'reviewed the draft lease',
  );
});

test('a screen reader press starts listening', async () => {
  await renderApp();
  await press('Dictate an entry');
  expect(screen.getByText('Tap the check to review')).toBeOnTheScreen();
});

test('sliding left cancels without a draft', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });
  await holdMic(app, DICTATION);

  await fireMicEvent('pressMove', { nativeEvent: { pageX: 200 } });
  await fireMicEvent('pressOut');
  await fireMicEvent('press');

  expect(screen.queryByText(/Listening/)).toBeNull();
  expect(app.store.getState().drafts).toEqual({});
});

test.each(['interrupted', 'timeout', 'failed'])(
  'the %s error moves the words into the text field',
  async code => {
    const app = await renderApp();
    await holdMic(app, 'Point five on the');
    act(() => app.services.transcriber.fail(code));
    await advanceTime();
    expect(screen.getByLabelText('Type an entry…')).toHaveDisplayValue(
      'Point five on the',
    );
  },
);

test('the words of an interrupted dictation are still parsed as speech', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });
  await holdMic(app, DICTATION);
  act(() => app.services.transcriber.fail('interrupted'));
  await press('Review typed entry');
  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.5');
});

test('silence gives a message instead of a draft', async () => {
  await dictate(await renderApp(), '');
  expect(screen.getByText(/Nothing was heard/)).toBeOnTheScreen();
});

test('a missing speech model can be downloaded', async () => {
  const app = await renderApp();
  await holdMic(app, '');
  act(() => app.services.transcriber.fail('modelMissing'));
  await press('Download');
  expect(app.services.transcriber.downloadModel).toHaveBeenCalledWith('en-US');
});

test('asks for the permission at first use, after an explanation', async () => {
  const { services } = await renderWithPermissions({
    checkMicrophone: async () => 'undetermined',
  });
  await press('Dictate an entry');
  expect(services.permissions.requestMicrophone).not.toHaveBeenCalled();

  await press('Continue');

  expect(services.transcriber.start).toHaveBeenCalled();
});

test('a denied permission links to the system settings', async () => {
  const { services } = await renderWithPermissions({
    checkMicrophone: async () => 'denied',
  });
  await press('Open settings');
  expect(services.permissions.openSettings).toHaveBeenCalled();
});

test('rechecks the permission on foreground', async () => {
  const checkMicrophone = jest.fn(async () => 'denied');
  await renderWithPermissions({ checkMicrophone });
  checkMicrophone.mockResolvedValue('granted');
  await setAppState('active');
  expect(getMic()).toBeEnabled();
});

test('disables the mic without an on-device recognizer', async () => {
  await renderApp({
    services: {
      transcriber: {
        ...createTestServices().transcriber,
        isAvailable: async () => false,
      },
    },
  });
  expect(getMic()).toBeDisabled();
});

test('undoing a cancel puts the words in the text field', async () => {
  await holdMic(await renderApp(), DICTATION);
  await fireMicEvent('pressMove', { nativeEvent: { pageX: 200 } });
  await press('Undo');
  expect(screen.getByLabelText('Type an entry…')).toHaveDisplayValue(DICTATION);
});
