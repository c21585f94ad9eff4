import assert from 'node:assert/strict';
import { pressButton } from '../actions.mjs';
import { typeEntry } from '../logActions.mjs';
import {
  downloadBackup,
  openBackup,
  openStorage,
  pickBackupFile,
  turnOnIcloud,
} from '../syncActions.mjs';

async function syncNow(phone) {
  await openStorage(phone);
  await pressButton(phone, 'Sync now');
  await phone.getByText('Synced with iCloud').waitFor();
  await pressButton(phone, /^Back$/);
}

export const flows = [
  {
    name: 'an entry logged on one of two phones reaches the other',
    frame: 'two-phones',
    device: { width: 1280, height: 920 },
    async run(page) {
      const phoneA = page.frameLocator('[title="Device a"]');
      const phoneB = page.frameLocator('[title="Device b"]');
      for (const phone of [phoneA, phoneB]) {
        await turnOnIcloud(phone);
        await pressButton(phone, /^Back$/);
      }

      await typeEntry(phoneB, 'Call the surveyor @Lease Dispute #0.4h');
      await pressButton(phoneB, /^Save$/);
      await syncNow(phoneB);
      await syncNow(phoneA);

      await phoneA.getByText('Call the surveyor').waitFor();
    },
  },
  {
    name: 'a shared backup file can be picked and restored',
    async run(page) {
      await openBackup(page);
      const backup = JSON.parse(await downloadBackup(page));
      const [client] = backup.clients;
      backup.clients.push({ ...client, id: 'restored', name: 'Restored LLP' });

      await pickBackupFile(page, JSON.stringify(backup));
      await page.getByText('1 new').waitFor();
      await pressButton(page, /^Restore$/);
      await page.getByText('Backup restored').waitFor();

      assert.match(await downloadBackup(page), /Restored LLP/);
    },
  },
];
