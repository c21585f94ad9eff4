import { openTab, pickDate, pressButton } from '../actions.mjs';
import {
  chooseCourtState,
  choosePreset,
  chooseService,
  saveToProject,
  setPeriod,
  setTriggerDate,
} from '../calculatorActions.mjs';

function createScene(name, run, options) {
  return {
    name,
    ...options,
    async run(page) {
      await openTab(page, 'Deadlines');
      await run(page);
    },
  };
}

async function openSavedCalculations(page) {
  await choosePreset(page, 'Fee motion');
  await saveToProject(page, 'Okafor');
  await pressButton(page, 'Clear Fee motion');
  await choosePreset(page, 'Discovery responses');
  await chooseService(page, 'Mail');
  await saveToProject(page, 'Lease Dispute');
  await pressButton(page, 'Saved calculations');
}

async function openCalculationFromProject(page) {
  await choosePreset(page, 'Discovery responses');
  await chooseService(page, 'Mail');
  await saveToProject(page, 'Lease Dispute');
  await pressButton(page, /^View$/);
  await pressButton(page, 'How Discovery responses was counted');
}

export const scenes = [
  createScene('calculator', page => chooseService(page, 'Mail')),
  createScene('no-state', () => {}, { scenario: 'blank' }),
  createScene('invalid', page => setPeriod(page, '1000')),
  createScene('hours', page => setPeriod(page, '72', 'Hours')),
  createScene('steps', async page => {
    await choosePreset(page, 'Discovery responses');
    await chooseService(page, 'Mail');
    await page.getByRole('button', { name: 'Share as text' }).hover();
  }),
  createScene('backward', async page => {
    await setTriggerDate(page, '2027-02-26');
    await chooseService(page, 'Mail');
    await setPeriod(page, '14', 'Before');
    await page.getByRole('button', { name: 'Share as text' }).hover();
  }),
  createScene('notices', async page => {
    await chooseCourtState(page, 'California');
    await setTriggerDate(page, '2027-03-08');
    await setPeriod(page, '18');
    await page.getByTestId('deadline-result').click();
  }),
  createScene('period', page => pressButton(page, /^Period/)),
  createScene('presets', page => pressButton(page, 'Common periods')),
  createScene('preset', page => choosePreset(page, 'Answer amended pleading')),
  createScene('service', page => pressButton(page, /^Service/)),
  createScene('court-state', page => pressButton(page, 'Court state')),
  createScene('closures-empty', page => pressButton(page, 'Closures')),
  createScene('closures', async page => {
    await pressButton(page, 'Closures');
    await pressButton(page, 'Add a closure');
    await pickDate(page, '2027-01-27');
  }),
  createScene('save', page => pressButton(page, 'Save as project')),
  createScene('save-new-project', async page => {
    await pressButton(page, 'Save as project');
    await pressButton(page, 'New project');
    await pressButton(page, 'Save deadline');
  }),
  createScene('saved-empty', page => pressButton(page, 'Saved calculations')),
  createScene('saved', openSavedCalculations),
  createScene('calculation', openCalculationFromProject),
  createScene('calculation-deleted', async page => {
    await openCalculationFromProject(page);
    await page.evaluate(() => {
      const { store } = window.preview;
      store.dispatch({
        type: 'calculations/calculationDeleted',
        payload: Object.keys(store.getState().calculations)[0],
      });
    });
  }),
];
