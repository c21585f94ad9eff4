import times from 'lodash-es/times';
import * as deviceActions from './deviceActions';
import { createEditHistory } from './editHistory';
import { findViolations, hasConverged } from './findViolations';
import { createRandom } from './random';
import * as recordActions from './recordActions';
import { createSimulatedAccount } from './simulatedAccount';
import { createSimulatedDevice } from './simulatedDevice';

const { MS_PER_DAY } = deviceActions;
const START_MS = Date.UTC(2025, 3, 2);
const DEVICE_COUNT = 3;
const STEP_COUNT = 50;
const STEP_DELAYS_MS = [0, 0, 100, 1000, 3000, 8000];
const CLOCK_SKEWS_MS = [0, 0, 0, -MS_PER_DAY, MS_PER_DAY, -400 * MS_PER_DAY];
const FAULT_RATES = [0, 0.05, 0.15];
// With the coarse clock, most edits have equal timestamps.
const CLOCK_RESOLUTIONS_MS = [1, 1, MS_PER_DAY];
const MAX_SETTLING_ROUND_COUNT = 8;
const SETTLING_DELAY_MS = 20000;

// Each row is [weight, action].
const ACTIONS = [
  [5, recordActions.saveClient],
  [5, recordActions.addProject],
  [10, recordActions.addEntry],
  [10, recordActions.moveEntry],
  [7, recordActions.deleteEntry],
  [2, recordActions.undoEntryDeletion],
  [4, recordActions.startTimer],
  [5, recordActions.pauseOrResumeTimer],
  [4, recordActions.stopTimer],
  [4, recordActions.addDeadline],
  [2, recordActions.deleteProjectWithEntries],
  [2, recordActions.deleteUnusedClient],
  [3, recordActions.saveTriggerWord],
  [1, recordActions.deleteTriggerWord],
  [12, deviceActions.foregroundApp],
  [5, deviceActions.relaunchApp],
  [4, deviceActions.toggleConnection],
  [6, deviceActions.turnSyncOn],
  [8, deviceActions.agreeToQuestion],
  [2, deviceActions.stayOfflineFor100Days],
  [3, deviceActions.revertNewerFile],
  [1, deviceActions.turnSyncOff],
  [1, deviceActions.signOut],
  [1, deviceActions.changeAccount],
  [1, deviceActions.deleteAllEverywhere],
  [1, deviceActions.deleteAllOnDevice],
  [1, deviceActions.corruptFile],
  [1, deviceActions.writeNewerFile],
].flatMap(([weight, action]) => times(weight, () => action));

function createWorld(seed) {
  const random = createRandom(seed);
  const clockResolutionMs = random.pickItem(CLOCK_RESOLUTIONS_MS);
  let nowMs = START_MS;
  const world = {
    random,
    history: createEditHistory(),
    accounts: [createSimulatedAccount(0), createSimulatedAccount(1e6)],
    faultRate: random.pickItem(FAULT_RATES),
    violations: [],
    reportViolation: violation => world.violations.push(violation),
    createId: () => `id-${random.getInteger(1e9)}`,
    setClockSkew: skewMs =>
      jest.setSystemTime(nowMs - (nowMs % clockResolutionMs) + skewMs),
    /** Moves the clocks without running timers, as while every app is suspended. */
    skipTime(durationMs) {
      nowMs += durationMs;
    },
    async advanceTime(durationMs) {
      nowMs += durationMs;
      await jest.advanceTimersByTimeAsync(durationMs);
      world.devices.forEach(device => device.observeSync());
    },
  };
  world.devices = times(DEVICE_COUNT, () =>
    createSimulatedDevice(world, random.pickItem(CLOCK_SKEWS_MS)),
  );
  return world;
}

async function runAction(action, device, world) {
  if (!device.isBusy || action === deviceActions.relaunchApp) {
    device.activateClock();
    await action(device, world);
  }
}

/** Every device starts with its own records, then turns sync on. */
async function startDevices(world) {
  await Promise.all(world.devices.map(device => device.launch()));
  for (const device of world.devices) {
    device.activateClock();
    recordActions.saveClient(device, world);
    recordActions.addProject(device, world);
    recordActions.addEntry(device, world);
    deviceActions.turnSyncOn(device);
    await world.advanceTime(world.random.pickItem([0, 8000, 8000]));
  }
}

/** Ends every fault, puts all devices on one account and lets them sync. */
async function settleDevices(world) {
  world.faultRate = 0;
  world.accounts.forEach(account => account.revertNewerVersion());
  for (const device of world.devices) {
    device.isOffline = false;
    device.account = world.accounts[0];
  }
  for (let round = 0; round < MAX_SETTLING_ROUND_COUNT; round++) {
    for (const device of world.devices) {
      await runAction(deviceActions.turnSyncOn, device, world);
      await runAction(deviceActions.agreeToQuestion, device, world);
      await runAction(deviceActions.foregroundApp, device, world);
      await world.advanceTime(SETTLING_DELAY_MS);
    }
    if (await hasConverged(world.devices)) {
      return;
    }
  }
}

/** Runs the schedule of seed under Jest's fake timers, and resolves its violations. */
export async function runSchedule(seed) {
  const world = createWorld(seed);
  const { random, devices } = world;
  await startDevices(world);
  for (let step = 0; step < STEP_COUNT; step++) {
    await runAction(random.pickItem(ACTIONS), random.pickItem(devices), world);
    await world.advanceTime(random.pickItem(STEP_DELAYS_MS));
  }
  await settleDevices(world);
  jest.clearAllTimers();
  return [...world.violations, ...(await findViolations(world))];
}
