import { readFile } from 'node:fs/promises';
import { pressButton } from './actions.mjs';

export function openStorage(page) {
  return pressButton(page, /^Storage: /);
}

export async function openBackup(page) {
  await openStorage(page);
  await pressButton(page, 'Backup and restore');
}

/** Resolves the text of the file that "Back up to a file" shares. */
export async function downloadBackup(page) {
  const download = page.waitForEvent('download');
  await pressButton(page, 'Back up to a file');
  return readFile(await (await download).path(), 'utf8');
}

export async function pickBackupFile(page, text) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore from a file');
  await (
    await fileChooser
  ).setFiles({
    name: 'hoursay-backup.json',
    mimeType: 'application/json',
    buffer: Buffer.from(text),
  });
}

export async function chooseMode(page, name) {
  await page.getByRole('radio', { name }).click();
}

export async function offerMode(page, name) {
  await openStorage(page);
  await chooseMode(page, name);
}

export async function turnOnIcloud(page) {
  await offerMode(page, 'iCloud');
  await pressButton(page, 'Turn on iCloud sync');
  await page.getByText('Synced with iCloud').waitFor();
}
