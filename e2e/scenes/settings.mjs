import { openTab, pressButton } from '../actions.mjs';
import { setControls } from '../preview.mjs';
import { turnOnIcloud } from '../syncActions.mjs';

async function openRow(page, name) {
  await openTab(page, 'Settings');
  await pressButton(page, name);
}

async function scrollToEnd(page) {
  await openTab(page, 'Settings');
  await page
    .getByRole('button', { name: 'Delete all data' })
    .scrollIntoViewIfNeeded();
}

async function typeConfirmation(page) {
  await openRow(page, 'Delete all data');
  await page.getByLabel('Type “DELETE” to confirm').fill('DELETE');
}

async function reachCloudConfirmation(page) {
  await turnOnIcloud(page);
  await pressButton(page, 'Back');
  await typeConfirmation(page);
  await pressButton(page, 'Continue');
}

async function deleteEverywhere(page, cloudFault) {
  await reachCloudConfirmation(page);
  await setControls(page, { cloudFault });
  await page.getByRole('radio', { name: /^This device and/ }).click();
  await pressButton(page, /^Delete here/);
}

export const scenes = [
  { name: 'top', run: page => openTab(page, 'Settings') },
  { name: 'end', run: scrollToEnd },
  {
    name: 'microphone-denied',
    controls: { microphone: 'denied' },
    run: page => openTab(page, 'Settings'),
  },
  {
    name: 'microphone-unsupported',
    scenario: 'blank',
    controls: { microphone: 'unsupported' },
    run: page => openTab(page, 'Settings'),
  },
  {
    name: 'notifications-denied',
    controls: { notifications: 'denied' },
    run: scrollToEnd,
  },
  { name: 'rounding', run: page => openRow(page, /^Round up to/) },
  { name: 'goal', run: page => openRow(page, /^Daily goal/) },
  {
    name: 'goal-none',
    scenario: 'blank',
    run: page => openRow(page, /^Daily goal/),
  },
  { name: 'week-start', run: page => openRow(page, /^Week starts on/) },
  { name: 'locale', run: page => openRow(page, /^Language and region/) },
  { name: 'privacy', run: page => openRow(page, 'Privacy') },
  { name: 'licenses', run: page => openRow(page, 'Open-source licenses') },
  {
    name: 'license-text',
    async run(page) {
      await openRow(page, 'Open-source licenses');
      await pressButton(page, /^Inter/);
    },
  },
  { name: 'delete', run: page => openRow(page, 'Delete all data') },
  {
    name: 'delete-failed',
    async run(page) {
      await typeConfirmation(page);
      await setControls(page, { storageFault: 'write' });
      await pressButton(page, 'Delete everything');
    },
  },
  { name: 'delete-cloud', run: reachCloudConfirmation },
  { name: 'delete-cloud-slow', run: page => deleteEverywhere(page, 'slow') },
  {
    name: 'delete-cloud-failed',
    run: page => deleteEverywhere(page, 'unreachable'),
  },
  { name: 'delete-done', run: page => deleteEverywhere(page, 'none') },
];
