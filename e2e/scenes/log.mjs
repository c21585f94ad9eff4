import { pressButton, swipe } from '../actions.mjs';
import { closeSheet, dictate, holdMic, typeEntry } from '../logActions.mjs';
import { setControls } from '../preview.mjs';

const DICTATION = 'Point five on the Lease Dispute, reviewed the draft lease';

async function swipeEntry(page, distance) {
  const row = page.getByRole('button', { name: /^Lease Dispute/ });
  await row.scrollIntoViewIfNeeded();
  await swipe(page, row, distance);
}

export const scenes = [
  { name: 'today' },
  { name: 'empty', scenario: 'blank' },
  { name: 'long-text', scenario: 'longText' },
  { name: 'other-day', run: page => pressButton(page, /^Tuesday/) },
  { name: 'go-to-date', run: page => pressButton(page, /^Today$/) },
  { name: 'listening', run: page => holdMic(page, DICTATION) },
  {
    name: 'listening-hands-free',
    run: page => pressButton(page, 'Dictate an entry'),
  },
  {
    name: 'microphone-request',
    controls: { microphone: 'undetermined' },
    run: page => pressButton(page, 'Dictate an entry'),
  },
  { name: 'microphone-denied', controls: { microphone: 'denied' } },
  {
    name: 'microphone-unsupported',
    scenario: 'blank',
    controls: { microphone: 'unsupported' },
  },
  {
    name: 'dictation-interrupted',
    controls: { speechFault: 'interrupted' },
    async run(page) {
      await pressButton(page, 'Dictate an entry');
      await page.getByText('Dictation was interrupted').waitFor();
    },
  },
  {
    name: 'typing',
    run: page =>
      page
        .getByPlaceholder('Type an entry…')
        .pressSequentially(';tc scheduling '),
  },
  {
    name: 'suggestions',
    run: page =>
      page
        .getByPlaceholder('Type an entry…')
        .pressSequentially('Draft motion @'),
  },
  { name: 'swipe-left', run: page => swipeEntry(page, -180) },
  { name: 'swipe-right', run: page => swipeEntry(page, 220) },
  {
    name: 'needs-review',
    async run(page) {
      await dictate(page, 'Point five for Harbor, reviewed the draft lease');
      await closeSheet(page);
    },
  },
  {
    name: 'two-timers',
    async run(page) {
      await typeEntry(page, '@Dock Permit #timer Hearing');
      await pressButton(page, 'Start timer');
    },
  },
  {
    name: 'write-failed',
    async run(page) {
      await setControls(page, { storageFault: 'write' });
      await pressButton(page, /^Pause/);
    },
  },
];
