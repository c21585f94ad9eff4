import { pickDate, pressButton } from './actions.mjs';

export function chooseOption(page, name) {
  return page.getByRole('radio', { name }).last().click();
}

export async function setTriggerDate(page, date) {
  await pressButton(page, 'Trigger date');
  await pickDate(page, date);
}

export async function setPeriod(page, amountText, ...optionNames) {
  await pressButton(page, /^Period/);
  await page.getByLabel('Length').fill(amountText);
  for (const name of optionNames) {
    await chooseOption(page, name);
  }
  await pressButton(page, 'Done');
}

export async function chooseService(page, name) {
  await pressButton(page, /^Service/);
  await chooseOption(page, name);
}

export async function choosePreset(page, title) {
  await pressButton(page, 'Common periods');
  await chooseOption(page, title);
}

export async function chooseCourtState(page, name) {
  await pressButton(page, 'Court state');
  await page.getByRole('searchbox').fill(name);
  await chooseOption(page, name);
}

export async function saveToProject(page, projectName) {
  await pressButton(page, 'Save as project');
  await pressButton(page, 'Existing project');
  await chooseOption(page, projectName);
}
