import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { launchStore } from '../../../test/launchStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { MS_PER_MINUTE, toRunning } from '../../domain/timers/timer';
import { createAppStore } from '../createAppStore';
import { selectEntry } from '../entries/entrySelectors';
import { flushStorage } from '../persistence/storageThunks';
import { saveRecords } from '../records/saveRecords';
import { registerTimerActions } from './timerActions';

const START_MS = new Date(2025, 2, 3, 9).getTime();

let services;

/** Presses a button as the system does for a closed app: before storage is read. */
async function pressWhileClosed(actionId, minuteCount, entryId = 'entry-1') {
  jest.setSystemTime(START_MS + minuteCount * MS_PER_MINUTE);
  createAppStore(services).dispatch(registerTimerActions());
  await services.notifications.pressTimerAction(actionId, entryId);
}

async function readStoredEntry(entryId = 'entry-1') {
  const store = await launchStore({ storage: services.storage });
  return selectEntry(store.getState(), entryId);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: START_MS, advanceTimers: true });
  services = {
    storage: createMemoryStorage(),
    notifications: createFakeNotifications(),
    permissions: { checkNotifications: async () => 'granted' },
    getCountryCode: () => 'US',
  };
  const store = await launchStore(services);
  store.dispatch(
    saveRecords({
      clients: [{ id: 'harbor', name: 'Harbor Co' }],
      projects: [{ id: 'lease', clientId: 'harbor', name: 'Lease Dispute' }],
      entries: [
        {
          id: 'entry-1',
          projectId: 'lease',
          date: '2025-03-03',
          billable: true,
          source: 'timer',
          ...toRunning(0, START_MS),
        },
      ],
    }),
  );
  await store.dispatch(flushStorage());
});

test('Stop stores the rounded entry before it resolves', async () => {
  await pressWhileClosed('stop', 10);
  expect(await readStoredEntry()).toMatchObject({
    state: 'saved',
    durationMin: 12,
  });
});

test('Pause updates the notification before it resolves', async () => {
  await pressWhileClosed('pause', 10);
  expect(services.notifications.listTimers()).toMatchObject([
    { status: 'paused' },
  ]);
});

test('Resume leaves the paused time out', async () => {
  await pressWhileClosed('pause', 10);
  await pressWhileClosed('resume', 60);
  await pressWhileClosed('stop', 65);
  expect(await readStoredEntry()).toMatchObject({ durationMin: 18 });
});

test('Stop after more than 8 hours asks for a review instead of saving', async () => {
  await pressWhileClosed('stop', 9 * 60);
  expect(services.notifications.listTimers()).toMatchObject([
    { status: 'needsReview' },
  ]);
});

test('a button of an unknown timer stores nothing', async () => {
  await pressWhileClosed('pause', 10, 'unknown');
  expect(await readStoredEntry('unknown')).toBeUndefined();
});
