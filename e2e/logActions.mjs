import { pressButton } from './actions.mjs';
import { setControls } from './preview.mjs';

/** Presses and holds the mic until the panel shows the last word of dictation. */
export async function holdMic(page, dictation) {
  await setControls(page, { dictation });
  await page.getByRole('button', { name: 'Dictate an entry' }).hover();
  await page.mouse.down();
  await page.getByText(dictation, { exact: true }).waitFor();
}

export async function dictate(page, dictation) {
  await holdMic(page, dictation);
  await page.mouse.up();
  await page.getByRole('heading', { name: /^Review/ }).waitFor();
}

export async function typeEntry(page, text) {
  await page.getByPlaceholder('Type an entry…').pressSequentially(text);
  await pressButton(page, 'Review typed entry');
}

/** Taps the backdrop once the sheet accepts taps. */
export async function closeSheet(page) {
  await page
    .getByRole('dialog')
    .getByRole('heading')
    .first()
    .click({ trial: true });
  await page.mouse.click(100, 8);
}
