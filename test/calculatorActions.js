import { screen, within } from '@testing-library/react-native';
import { openTab, pickDate, press, renderApp, typeText } from './renderApp';

/** Launches the app on the Deadlines tab, with New York as the court state unless settings has another. */
export async function openCalculator({ settings, ...options } = {}) {
  const app = await renderApp({
    ...options,
    settings: { courtState: 'NY', ...settings },
  });
  await openTab('Deadlines');
  return app;
}

export async function setTriggerDate(date) {
  await press(/^Trigger date/);
  await pickDate(`${date}T12:00`);
}

export async function setAmount(amountText) {
  await press(/^Period/);
  await typeText('Length', amountText);
  await press('Done');
}

export async function chooseService(name) {
  await press(/^Service/);
  await press(new RegExp(`^${name}`), 'radio');
}

export async function choosePreset(title) {
  await press(/^Common periods/);
  await press(title, 'radio');
}

export function expectDeadline(text) {
  expect(
    within(screen.getByTestId('deadline-result')).getByText(text),
  ).toBeOnTheScreen();
}
