import assert from 'node:assert/strict';
import { openTab, pressButton, swipe } from '../actions.mjs';

// Far fewer than the 2,000 projects of the large scenario.
const MAX_RENDERED_ROW_COUNT = 60;

export const flows = [
  {
    name: "deletes an entry by swiping it in the project's detail",
    async run(page) {
      await openTab(page, 'Projects');
      await pressButton(page, /^Lease Dispute, Harbor Co/);
      const entry = page.getByRole('button', { name: /^Today, 0.5 hours/ });
      await entry.scrollIntoViewIfNeeded();
      await swipe(page, entry, -200);
      await page
        .getByText('Delete', { exact: true })
        .filter({ visible: true })
        .first()
        .click();
      await page.getByText('Entry deleted').waitFor();
      await entry.waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'renders only the visible rows of 2,000 projects, and searches from the top',
    scenario: 'large',
    async run(page) {
      await openTab(page, 'Projects');
      const rows = page.getByRole('button', { name: /hours this month/ });
      const firstLabel = await rows.first().getAttribute('aria-label');
      const firstRow = page.getByRole('button', { name: firstLabel });
      await firstRow.hover();
      await page.mouse.wheel(0, 40000);
      await firstRow.waitFor({ state: 'detached' });
      assert.ok((await rows.count()) < MAX_RENDERED_ROW_COUNT);

      await page.getByRole('searchbox').fill(firstLabel[0]);

      await firstRow.waitFor();
    },
  },
];
