import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { openTab, pressButton } from '../actions.mjs';

const MAX_SCROLL_COUNT = 100;

export const flows = [
  {
    name: 'exports 50,000 entries in a file that sums to the total',
    scenario: 'large',
    async run(page) {
      await openTab(page, 'Reports');
      await page.getByRole('radio', { name: 'Custom' }).click();
      await pressButton(page, 'All time');
      await page.getByText('Hours per year').waitFor();
      const summary = await page
        .getByLabel(/^[\d,.]+ hours: /)
        .last()
        .getAttribute('aria-label');

      const [download] = await Promise.all([
        page.waitForEvent('download'),
        pressButton(page, 'Export CSV'),
      ]);

      const text = await readFile(await download.path(), 'utf8');
      const { data } = Papa.parse(text, { header: true, skipEmptyLines: true });
      const hundredths = data.reduce(
        (sum, row) => sum + Math.round(row.hours * 100),
        0,
      );
      assert.equal(data.length, 50000);
      assert.equal(hundredths / 100, parseFloat(summary.replaceAll(',', '')));
    },
  },
  {
    name: 'search loads older matches on scrolling',
    async run(page) {
      await pressButton(page, 'Search entries');
      await page.getByRole('searchbox').fill('e');
      await page.getByText('newest first').hover();
      const oldestRows = page.getByRole('button', { name: /Oct 30, 2026/ });
      for (
        let scrollCount = 0;
        scrollCount < MAX_SCROLL_COUNT;
        scrollCount += 1
      ) {
        if ((await oldestRows.count()) > 0) {
          return;
        }
        await page.mouse.wheel(0, 3000);
        await page.waitForTimeout(200);
      }
      assert.fail(
        `No row of the oldest date after ${MAX_SCROLL_COUNT} scrolls`,
      );
    },
  },
];
