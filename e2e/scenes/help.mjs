import { openTab, pressButton } from '../actions.mjs';

async function openHelp(page) {
  await openTab(page, 'Settings');
  await pressButton(page, 'What you can say or type');
}

export const scenes = [
  { name: 'say', run: openHelp },
  {
    name: 'say-end',
    async run(page) {
      await openHelp(page);
      await page.getByText('See all trigger words').scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'type',
    async run(page) {
      await openHelp(page);
      await page.getByRole('radio', { name: 'Type' }).click();
    },
  },
];
