import assert from 'node:assert/strict';
import { pressButton } from '../actions.mjs';
import { downloadBackup, openBackup, pickBackupFile } from '../syncActions.mjs';

export const flows = [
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
