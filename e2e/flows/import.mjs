import assert from 'node:assert/strict';
import { pressButton } from '../actions.mjs';
import { createTimesheet, openImport, pasteLines } from '../importActions.mjs';

const MAX_RENDERED_ROW_COUNT = 60;

export const flows = [
  {
    name: 'previews 5,000 lines with few rendered rows, then imports and undoes them',
    async run(page) {
      await pasteLines(page, createTimesheet(5000));
      const rows = page.getByRole('button', { name: /^Line / });
      await rows.first().waitFor();
      assert.ok((await rows.count()) <= MAX_RENDERED_ROW_COUNT);
      await pressButton(page, 'Import 4,999 valid rows');
      await pressButton(page, 'Undo import');
      await page
        .getByRole('button', { name: 'Import 4,999 valid rows' })
        .waitFor();
    },
  },
  {
    name: 'keeps the focus in the box while the preview updates',
    scenario: 'blank',
    async run(page) {
      await openImport(page);
      await page.getByLabel('Rows to import').click();
      await page.keyboard.type('client,Acme');
      await page.getByRole('button', { name: 'Import 1 valid row' }).waitFor();
      await page.keyboard.type('\nword,sc,Status call');
      await page.getByRole('button', { name: 'Import 2 valid rows' }).waitFor();
    },
  },
];
