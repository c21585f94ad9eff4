import { pressButton } from '../actions.mjs';

async function showPage(page, pageNumber) {
  for (let nextNumber = 2; nextNumber <= pageNumber; nextNumber += 1) {
    await pressButton(page, 'Continue');
    await page.getByLabel(`Page ${nextNumber} of 3`).waitFor();
  }
}

export const scenes = [
  { name: 'voice', scenario: 'empty' },
  { name: 'privacy', scenario: 'empty', run: page => showPage(page, 2) },
  { name: 'projects', scenario: 'empty', run: page => showPage(page, 3) },
];
