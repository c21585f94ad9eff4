import { pressButton } from '../actions.mjs';
import { setControls } from '../preview.mjs';
import {
  chooseMode,
  downloadBackup,
  offerMode,
  openBackup,
  openStorage,
  pickBackupFile,
  turnOnIcloud,
} from '../syncActions.mjs';

async function syncWithFault(page, cloudFault) {
  await turnOnIcloud(page);
  await setControls(page, { cloudFault });
  await pressButton(page, 'Sync now');
}

async function syncWithFiles(page, files) {
  await turnOnIcloud(page);
  await page.evaluate(
    jsonFiles =>
      window.preview.services.cloudStores.icloud.account.setFiles(jsonFiles),
    files,
  );
  await pressButton(page, 'Sync now');
}

const EMPTY_FILE = JSON.stringify({
  version: 1,
  datasetId: 'other',
  clients: [],
  projects: [],
  entries: [],
  triggerWords: [],
});

/** Returns backupText with its first entries under new ids. */
function renameEntries(backupText, entryCount) {
  const backup = JSON.parse(backupText);
  backup.entries.slice(0, entryCount).forEach(entry => (entry.id += '-copy'));
  return JSON.stringify(backup);
}

function deleteFirstProject(page) {
  return page.evaluate(() => {
    const { store } = window.preview;
    const [project] = Object.values(store.getState().records.projects);
    const updatedAt = new Date().toISOString();
    store.dispatch({
      type: 'records/saved',
      payload: { projects: [{ ...project, deleted: true, updatedAt }] },
    });
  });
}

/** Returns the run function that shows Log after run. */
const showOnLog = run => async page => {
  await run(page);
  await pressButton(page, /^Back$/);
};

const signOut = page => syncWithFault(page, 'refusing');
const deleteFile = page => syncWithFiles(page, []);

export const scenes = [
  { name: 'device', run: openStorage },
  { name: 'turn-on', run: page => offerMode(page, 'Google Drive') },
  {
    name: 'turn-on-error',
    controls: { cloudFault: 'refusing' },
    async run(page) {
      await offerMode(page, 'iCloud');
      await pressButton(page, 'Turn on iCloud sync');
    },
  },
  {
    name: 'unavailable',
    async run(page) {
      await page.evaluate(() => {
        const { icloud, gdrive } = window.preview.services.cloudStores;
        icloud.getAvailability = () => 'unsupportedPlatform';
        gdrive.getAvailability = () => 'notConfigured';
      });
      await openStorage(page);
    },
  },
  { name: 'synced', run: turnOnIcloud },
  { name: 'syncing', run: page => syncWithFault(page, 'slow') },
  { name: 'offline', run: page => syncWithFault(page, 'unreachable') },
  { name: 'signed-out', run: signOut },
  {
    name: 'full',
    controls: { cloudFault: 'full' },
    async run(page) {
      await offerMode(page, 'iCloud');
      await pressButton(page, 'Turn on iCloud sync');
    },
  },
  { name: 'newer-file', run: page => syncWithFiles(page, ['{"version":2}']) },
  { name: 'damaged-file', run: page => syncWithFiles(page, ['{']) },
  { name: 'missing-file', run: deleteFile },
  {
    name: 'erase',
    async run(page) {
      await deleteFile(page);
      await pressButton(page, 'Erase this device');
    },
  },
  {
    name: 'sign-in-again',
    async run(page) {
      await showOnLog(signOut)(page);
      await pressButton(page, 'Turn sync back on');
    },
  },
  { name: 'other-file', run: page => syncWithFiles(page, [EMPTY_FILE]) },
  {
    name: 'turn-off',
    async run(page) {
      await turnOnIcloud(page);
      await chooseMode(page, 'Device only');
    },
  },
  { name: 'log-synced', run: showOnLog(turnOnIcloud) },
  { name: 'log-signed-out', run: showOnLog(signOut) },
  { name: 'log-question', run: showOnLog(deleteFile) },
  { name: 'backup', run: openBackup },
  { name: 'backup-new-device', scenario: 'blank', run: openBackup },
  {
    name: 'backup-error',
    controls: { shareFault: 'failed' },
    async run(page) {
      await openBackup(page);
      await pressButton(page, 'Back up to a file');
    },
  },
  {
    name: 'restore-preview',
    async run(page) {
      await openBackup(page);
      const backupText = await downloadBackup(page);
      await deleteFirstProject(page);
      await pickBackupFile(page, renameEntries(backupText, 12));
      await page.getByText('12 new').waitFor();
    },
  },
  {
    name: 'restore-deleted',
    async run(page) {
      await openBackup(page);
      const backupText = await downloadBackup(page);
      await deleteFirstProject(page);
      await pickBackupFile(page, backupText);
      await page.getByText('1 recovered').waitFor();
    },
  },
  {
    name: 'restore-error',
    async run(page) {
      await openBackup(page);
      await pickBackupFile(page, (await downloadBackup(page)).slice(0, 500));
    },
  },
];
