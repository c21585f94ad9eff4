/** What happens to a device or its account. Each action is `(device, world) => void | Promise`. */
import noop from 'lodash-es/noop';
import { eraseDevice } from '../../src/store/deletion/eraseDevice';
import { appForegrounded } from '../../src/store/device/deviceSlice';
import {
  selectBlockingProblem,
  selectIsSyncOn,
} from '../../src/store/sync/syncSelectors';
import {
  deleteCloudFile,
  mergeWithCloudFile,
  replaceInvalidCloudFile,
  startSync,
  stopSync,
} from '../../src/store/sync/syncThunks';

export const MS_PER_DAY = 24 * 60 * 60 * 1000;

/** Starts task without awaiting it, so that it interleaves with the other devices. */
function startBlockingTask(device, task) {
  device.isBusy = true;
  task(device.store).finally(() => {
    device.isBusy = false;
  });
}

function wipeDevice(device, world, store) {
  world.history.releaseEdits(device);
  device.forgetDataset();
  return store.dispatch(eraseDevice());
}

export function foregroundApp(device) {
  device.store.dispatch(appForegrounded());
}

export function relaunchApp(device) {
  return device.launch();
}

export function toggleConnection(device) {
  device.isOffline = !device.isOffline;
}

export function signOut(device) {
  device.isSignedOut = true;
}

export function changeAccount(device, { accounts }) {
  device.account = accounts.find(account => account !== device.account);
}

export function turnSyncOn(device) {
  if (!selectIsSyncOn(device.store.getState())) {
    startBlockingTask(device, store => store.dispatch(startSync('icloud')));
  }
}

export function turnSyncOff(device) {
  startBlockingTask(device, store => store.dispatch(stopSync()));
}

/** The device stays offline while the others launch, which compacts their tombstones. */
export async function stayOfflineFor100Days(device, world) {
  device.isOffline = true;
  await world.advanceTime(20000);
  world.skipTime(100 * MS_PER_DAY);
  for (const other of world.devices.filter(item => item !== device)) {
    await other.launch();
  }
}

export function deleteAllEverywhere(device, world) {
  if (selectIsSyncOn(device.store.getState())) {
    startBlockingTask(device, store =>
      store
        .dispatch(deleteCloudFile())
        .then(() => wipeDevice(device, world, store), noop),
    );
  }
}

export function deleteAllOnDevice(device, world) {
  startBlockingTask(device, store => wipeDevice(device, world, store));
}

export const corruptFile = device => device.account.truncateFile();
export const writeNewerFile = device => device.account.writeNewerVersion();
export const revertNewerFile = device => device.account.revertNewerVersion();

/** Answers the open question, if there is one, with the choice that resumes sync. */
export function agreeToQuestion(device) {
  const problem = selectBlockingProblem(device.store.getState());
  if (problem === 'invalidFile') {
    device.hasAgreedToReplace = true;
    startBlockingTask(device, async store => {
      await store.dispatch(replaceInvalidCloudFile());
      device.hasAgreedToReplace = false;
    });
  } else if (problem === 'fileMissing' || problem === 'otherDataset') {
    device.forgetDataset();
    startBlockingTask(device, store => store.dispatch(mergeWithCloudFile()));
  }
}
