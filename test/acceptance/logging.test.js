import { screen } from '@testing-library/react-native';
import { createTestServices } from '../createTestServices';
import { HARBOR_RECORDS } from '../harborPractice';
import { dictate, getMic, listLiveEntries, typeEntry } from '../logActions';
import { press, renderApp, restartApp, typeText } from '../renderApp';

const DICTATION = 'Point five on the Lease Dispute, reviewed the draft lease';

const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

test('check 1: a voice entry matches a project', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });

  await dictate(app, DICTATION);

  expect(screen.getByLabelText('Hours')).toHaveDisplayValue('0.5');
  expect(
    screen.getByRole('button', {
      name: 'Project, Lease Dispute, for Harbor Co',
    }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
    'reviewed the draft lease',
  );
});

test('check 2: a trigger word expands with a duration tag', async () => {
  const triggerWords = [
    {
      id: 'tc',
      word: 'tc',
      expansion: 'Telephone conference with client regarding',
    },
  ];
  await renderApp({ records: { triggerWords } });

  await typeEntry(';tc scheduling #0.3h');

  expect(screen.getByLabelText('Narrative')).toHaveDisplayValue(
    'Telephone conference with client regarding scheduling',
  );
  expect(screen.getByText('18 min')).toBeOnTheScreen();
});

test('check 3: an unmatched project is left for the user', async () => {
  const app = await renderApp();

  await dictate(app, DICTATION);
  expect(screen.getByText('Which project?')).toBeOnTheScreen();
  expect(getSaveButton()).toBeDisabled();

  await press('New project');
  await typeText('Project name', 'Lease Dispute');
  await typeText('Client', 'Harbor Co');
  await press('Create project');
  expect(getSaveButton()).toBeEnabled();
});

test('check 8: a timer survives an app kill', async () => {
  const app = await renderApp({ records: HARBOR_RECORDS });
  await typeEntry('@Lease Dispute #timer');
  await press('Start timer');

  const restartedApp = await restartApp(app, { downtimeMs: 10 * 60000 });
  await press('Stop Lease Dispute');

  expect(listLiveEntries(restartedApp)).toMatchObject([
    { state: 'saved', durationMin: 12 },
  ]);
});

test('check 12: with the microphone denied, typing still works', async () => {
  const permissions = {
    ...createTestServices().permissions,
    checkMicrophone: async () => 'denied',
  };
  const app = await renderApp({
    records: HARBOR_RECORDS,
    services: { permissions },
  });
  expect(getMic()).toBeDisabled();
  expect(
    screen.getByText('The mic is turned off for Hoursay'),
  ).toBeOnTheScreen();

  await typeEntry('@Lease Dispute #1h Draft answer');
  await press('Save');

  expect(listLiveEntries(app)).toMatchObject([
    { durationMin: 60, narrative: 'Draft answer' },
  ]);
});
