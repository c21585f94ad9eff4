import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { openTab, pickDate, pressButton } from '../actions.mjs';
import {
  choosePreset,
  chooseService,
  saveToProject,
  setPeriod,
  setTriggerDate,
} from '../calculatorActions.mjs';

function waitForDeadline(page, text) {
  return page.getByTestId('deadline-result').getByText(text).waitFor();
}

export const flows = [
  {
    name: 'counts a period served by mail around a closure',
    async run(page) {
      await openTab(page, 'Deadlines');
      await setTriggerDate(page, '2025-03-03');
      await setPeriod(page, '12');
      await chooseService(page, 'Mail');
      await waitForDeadline(page, 'Thu, Mar 20, 2025');

      await pressButton(page, 'Closures');
      await pressButton(page, 'Add a closure');
      await pickDate(page, '2025-03-20');
      await waitForDeadline(page, 'Fri, Mar 21, 2025');
    },
  },
  {
    name: 'saves a common period to a project, reopens it and shares it',
    async run(page) {
      await openTab(page, 'Deadlines');
      await choosePreset(page, 'Answer complaint');
      await saveToProject(page, 'Lease Dispute');
      await pressButton(page, 'Saved calculations');
      await pressButton(page, /Answer complaint.*Lease Dispute/);

      const downloadPromise = page.waitForEvent('download');
      await pressButton(page, 'Share as text');
      const download = await downloadPromise;
      assert.match(
        await readFile(await download.path(), 'utf8'),
        /^Answer complaint\nDeadline: Wed, Feb 3, 2027/,
      );
    },
  },
];
