import { pressButton } from '../actions.mjs';
import { closeSheet, dictate, typeEntry } from '../logActions.mjs';

const DICTATION = 'Point five on the Lease Dispute, reviewed the draft lease';

async function editEntry(page, buttonName) {
  await pressButton(page, /^Lease Dispute/);
  if (buttonName) {
    await pressButton(page, buttonName);
  }
}

export const scenes = [
  { name: 'matched', run: page => dictate(page, DICTATION) },
  {
    name: 'which-project',
    run: page =>
      dictate(page, 'Point five for Harbor, reviewed the draft lease'),
  },
  {
    name: 'no-projects',
    scenario: 'blank',
    run: page => dictate(page, DICTATION),
  },
  {
    name: 'queue',
    run: page =>
      dictate(
        page,
        'Yesterday two hours on the Reyes Estate drafting notices and then 20 minutes on the dock permit, no charge',
      ),
  },
  {
    name: 'warnings',
    run: page => typeEntry(page, ';zz call @Nobody #1h #2h'),
  },
  {
    name: 'timer',
    run: page => typeEntry(page, '@Dock Permit #timer Hearing'),
  },
  {
    name: 'remember-name',
    async run(page) {
      await dictate(page, 'An hour on the Pier matter, site visit');
      await pressButton(page, /^Lease Dispute$/);
    },
  },
  { name: 'edit', run: page => editEntry(page) },
  {
    name: 'edit-long-text',
    scenario: 'longText',
    run: page => editEntry(page),
  },
  { name: 'edit-timer', run: page => pressButton(page, /Draft reply brief/) },
  {
    name: 'project-picker',
    run: page => editEntry(page, /^Project,/),
  },
  { name: 'templates', run: page => editEntry(page, 'Templates') },
  {
    name: 'new-project',
    async run(page) {
      await editEntry(page, /^Project,/);
      await pressButton(page, 'New project');
      await pressButton(page, 'Create project');
    },
  },
  {
    name: 'unsaved-changes',
    async run(page) {
      await editEntry(page, 'More time');
      await closeSheet(page);
    },
  },
];
