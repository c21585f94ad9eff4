import { createFakeNotifications } from '../../../dev/fakeNotifications';
import { launchStore } from '../../../test/launchStore';
import { createMemoryStorage } from '../../../test/memoryStorage';
import { toPaused, toRunning, toStopped } from '../../domain/timers/timer';
import { appForegrounded } from '../device/deviceSlice';
import { eraseStorage, flushStorage } from '../persistence/storageThunks';
import { saveProjectDeadline } from '../projects/saveProjectDeadline';
import { saveRecords } from '../records/saveRecords';
import { settingsChanged } from '../settings/settingsSlice';

const NOW_MS = new Date(2025, 2, 3, 12).getTime();

let store;
let services;
let notifications;
let permissionStatus;

async function dispatchAndSettle(action) {
  await store.dispatch(action);
  await jest.advanceTimersByTimeAsync(0);
}

function saveDeadline(changes) {
  return dispatchAndSettle(
    saveProjectDeadline('lease', { id: 'answer', ...changes }),
  );
}

function saveEntry(changes) {
  const entry = {
    id: 'entry-1',
    projectId: 'lease',
    date: '2025-03-03',
    billable: true,
    source: 'timer',
  };
  return dispatchAndSettle(
    saveRecords({ entries: [{ ...entry, ...changes }] }),
  );
}

async function relaunchStore(overrides) {
  await store.dispatch(flushStorage());
  store = await launchStore({ ...services, ...overrides });
  await jest.advanceTimersByTimeAsync(0);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: NOW_MS });
  notifications = createFakeNotifications();
  permissionStatus = 'granted';
  services = {
    notifications,
    storage: createMemoryStorage(),
    permissions: {
      checkNotifications: async () => permissionStatus,
      requestNotifications: jest.fn(async () => (permissionStatus = 'granted')),
    },
  };
  store = await launchStore(services);
  await dispatchAndSettle(
    saveRecords({
      clients: [{ id: 'harbor', name: 'Harbor Co' }],
      projects: [{ id: 'lease', clientId: 'harbor', name: 'Lease Dispute' }],
    }),
  );
});

describe('reminders', () => {
  beforeEach(() => saveDeadline({ title: 'Answer', dueAt: '2025-03-17' }));

  test('state the due date and name no client, project or deadline', () => {
    const body = 'Due Monday, March 17. Tap to open the project.';
    expect(notifications.listReminders()).toMatchObject([
      { title: 'Deadline in 7 days', body },
      { title: 'Deadline tomorrow', body },
      { title: 'Deadline today', body },
    ]);
  });

  test('follow an edited due date', async () => {
    await saveDeadline({ dueAt: '2025-03-04' });
    expect(notifications.listReminders()).toMatchObject([
      { projectId: 'lease', fireAtMs: new Date(2025, 2, 4, 9).getTime() },
    ]);
  });

  test.each([
    [
      'the deadline is completed',
      saveProjectDeadline('lease', {
        id: 'answer',
        completedAt: '2025-03-03T12:00:00.000Z',
      }),
    ],
    [
      'the project is closed',
      saveRecords({ projects: [{ id: 'lease', status: 'closed' }] }),
    ],
    [
      'the project is deleted',
      saveRecords({ projects: [{ id: 'lease', deleted: true }] }),
    ],
    ['the setting is turned off', settingsChanged({ remindersEnabled: false })],
    ['all data is deleted', eraseStorage()],
  ])('are cancelled when %s', async (_, action) => {
    await dispatchAndSettle(action);
    expect(notifications.listReminders()).toEqual([]);
  });

  test('are not rescheduled when the project is renamed', async () => {
    const scheduleReminder = jest.spyOn(notifications, 'scheduleReminder');
    await dispatchAndSettle(
      saveRecords({ projects: [{ id: 'lease', name: 'Lease' }] }),
    );
    expect(scheduleReminder).not.toHaveBeenCalled();
  });

  test('are not read from the system when an entry is saved', async () => {
    const listIds = jest.spyOn(notifications, 'listIds');
    await saveEntry({ durationMin: 30 });
    expect(listIds).not.toHaveBeenCalled();
  });

  test('are refilled on foreground', async () => {
    await notifications.cancel(await notifications.listIds());
    await dispatchAndSettle(appForegrounded());
    expect(notifications.listReminders()).toHaveLength(3);
  });

  test('are left alone when storage is unreadable', async () => {
    const getAllKeys = () => Promise.reject(new Error('Database is locked'));
    await relaunchStore({ storage: { ...services.storage, getAllKeys } });
    await dispatchAndSettle(appForegrounded());
    expect(notifications.listReminders()).toHaveLength(3);
  });
});

describe('a timer notification', () => {
  beforeEach(() =>
    saveEntry({ narrative: 'Drafting', ...toRunning(0, NOW_MS) }),
  );

  test('states the start time and names no client or project', () => {
    expect(notifications.listTimers()).toMatchObject([
      {
        title: 'Timer running',
        body: expect.stringMatching(/^Started at 12:00\sPM$/),
      },
    ]);
  });

  test('is replaced when the timer pauses', async () => {
    await saveEntry(toPaused(90000));
    expect(notifications.listTimers()).toMatchObject([
      { title: 'Timer paused', body: expect.stringContaining('0:01:30') },
    ]);
  });

  test.each([
    ['stops', toStopped(6)],
    ['is discarded', { deleted: true }],
  ])('is removed when the timer %s', async (_, changes) => {
    await saveEntry(changes);
    expect(notifications.listTimers()).toEqual([]);
  });

  test('returns at launch after a restart of the phone', async () => {
    await notifications.cancel(await notifications.listIds());
    await relaunchStore();
    expect(notifications.listTimers()).toHaveLength(1);
  });
});

describe('permission', () => {
  test('is not requested while there is nothing to show', async () => {
    permissionStatus = 'undetermined';
    await saveDeadline({ dueAt: '2025-01-01' });
    expect(services.permissions.requestNotifications).not.toHaveBeenCalled();
  });

  test('is requested for the first timer, which then appears', async () => {
    permissionStatus = 'undetermined';
    await saveEntry(toRunning(0, NOW_MS));
    expect(notifications.listTimers()).toHaveLength(1);
  });

  test('is not requested at launch', async () => {
    permissionStatus = 'denied';
    await saveDeadline({ dueAt: '2025-03-17' });
    permissionStatus = 'undetermined';
    await relaunchStore();
    expect(services.permissions.requestNotifications).not.toHaveBeenCalled();
  });

  test('when denied, leaves the system untouched', async () => {
    permissionStatus = 'denied';
    await saveEntry(toRunning(0, NOW_MS));
    expect(await notifications.listIds()).toEqual([]);
  });

  test('when granted in system settings, takes effect on foreground', async () => {
    permissionStatus = 'denied';
    await saveDeadline({ dueAt: '2025-03-17' });
    permissionStatus = 'granted';
    await dispatchAndSettle(appForegrounded());
    expect(notifications.listReminders()).toHaveLength(3);
  });

  test('when granted after the timer stopped, leaves no notification', async () => {
    permissionStatus = 'undetermined';
    services.permissions.requestNotifications.mockImplementation(
      () => new Promise(resolve => setTimeout(resolve, 1000, 'granted')),
    );
    await saveEntry(toRunning(0, NOW_MS));
    await saveEntry(toStopped(6));
    await jest.advanceTimersByTimeAsync(1000);
    expect(notifications.listTimers()).toEqual([]);
  });
});
