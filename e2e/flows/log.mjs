import assert from 'node:assert/strict';
import { pressButton, swipe } from '../actions.mjs';
import { dictate } from '../logActions.mjs';

const getTotals = (page, totalHours) =>
  page.getByLabel(new RegExp(`^${totalHours} hours:`));

export const flows = [
  {
    name: 'one hold and one tap log an entry that survives a restart',
    async run(page) {
      await dictate(
        page,
        'Point five on the Lease Dispute, reviewed the draft lease',
      );
      await pressButton(page, 'Save');
      await getTotals(page, '5.1').waitFor();
      await page.evaluate(() => window.preview.flushStorage());
      await page.reload();
      await getTotals(page, '5.1').waitFor();
    },
  },
  {
    name: 'a swipe deletes an entry and Undo restores it',
    async run(page) {
      await swipe(
        page,
        page.getByRole('button', { name: /^Lease Dispute/ }),
        -180,
      );
      await page.getByText('Delete', { exact: true }).first().click();
      await getTotals(page, '4.1').waitFor();
      await pressButton(page, 'Undo');
      await getTotals(page, '4.6').waitFor();
    },
  },
  {
    name: 'a swipe on the strip shows the previous week',
    async run(page) {
      await swipe(page, page.getByRole('button', { name: /^Thursday/ }), 160);
      await page.getByText('Wednesday, January 6').waitFor();
    },
  },
  {
    name: 'an expansion in the middle of the text keeps the cursor after it',
    async run(page) {
      const field = page.getByPlaceholder('Type an entry…');
      await field.pressSequentially('today');
      await field.press('Home');
      await page.keyboard.type(';prep trial ', { delay: 30 });
      assert.equal(await field.inputValue(), 'Prepare for trial today');
    },
  },
  {
    name: 'dragging an edited sheet down asks first',
    async run(page) {
      await pressButton(page, /^Lease Dispute/);
      await pressButton(page, 'More time');
      const { x, y } = await page
        .getByRole('heading', { name: 'Edit entry' })
        .boundingBox();
      await page.mouse.move(x + 170, y - 10);
      await page.mouse.down();
      await page.mouse.move(x + 170, y + 300, { steps: 15 });
      await page.mouse.up();
      await page.getByText('Discard your changes?').waitFor();
    },
  },
  {
    name: 'the desktop preview shows the app in a phone frame',
    frame: 'phone',
    device: { width: 1280, height: 900 },
    run: page =>
      page.frameLocator('iframe').getByRole('tab', { name: 'Log' }).waitFor(),
  },
];
