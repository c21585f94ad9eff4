import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { version } from '../../../package.json';
import { createTestServices } from '../../../test/createTestServices';
import {
  HARBOR,
  HARBOR_RECORDS,
  LEASE_DISPUTE,
} from '../../../test/harborPractice';
import {
  advanceTime,
  openTab,
  press,
  renderApp,
  restartApp,
  typeText,
} from '../../../test/renderApp';
import {
  selectLocale,
  selectSettings,
} from '../../store/settings/settingsSlice';
import { THEMES } from '../../theme/themes';

const DEADLINE_RECORDS = {
  clients: [HARBOR],
  projects: [
    {
      ...LEASE_DISPUTE,
      dueDate: '2027-02-01',
      deadlines: [
        {
          id: 'answer',
          title: 'Answer',
          dueAt: '2027-02-01',
          completedAt: null,
          updatedAt: '2027-01-01T00:00:00.000Z',
          deleted: false,
        },
      ],
    },
  ],
};

async function openSettings(options) {
  const app = await renderApp(options);
  await openTab('Settings');
  return app;
}

async function chooseOption(rowName, optionName) {
  await press(rowName);
  await press(optionName, 'radio');
}

async function reviewTypedEntry(text) {
  await openTab('Log');
  await typeText('Type an entry…', text);
  await press('Review typed entry');
}

function createPermissions(statusesByMethod) {
  const { permissions } = createTestServices();
  for (const [methodName, status] of Object.entries(statusesByMethod)) {
    permissions[methodName].mockResolvedValue(status);
  }
  return permissions;
}

async function foregroundApp() {
  act(() =>
    AppState.addEventListener.mock.calls
      .filter(([eventName]) => eventName === 'change')
      .forEach(([, listener]) => listener('active')),
  );
  await advanceTime();
}

beforeEach(() => AppState.addEventListener.mockClear());

test('the rounding increment applies to the next entry', async () => {
  await openSettings({ records: HARBOR_RECORDS });
  await chooseOption(/^Round up to/, /^0\.25 h/);
  await reviewTypedEntry('@Lease Dispute #20m Call');
  expect(screen.getByDisplayValue('0.5')).toBeOnTheScreen();
});

test('the default billable status applies to the next entry', async () => {
  await openSettings({ records: HARBOR_RECORDS });
  await press('Billable by default', 'switch');
  await reviewTypedEntry('@Lease Dispute #20m Call');
  expect(screen.getByRole('switch', { name: 'Billable' })).not.toBeChecked();
});

test('the theme changes at once', async () => {
  await openSettings();
  await press('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: THEMES.dark.colors.text,
  });
});

test('a setting survives a restart', async () => {
  const app = await openSettings();
  await chooseOption(/^Week starts on/, 'Saturday');
  await restartApp(app);
  await openTab('Settings');
  expect(screen.getByText('Saturday')).toBeOnTheScreen();
});

test('shows the version in package.json', async () => {
  await openSettings();
  expect(screen.getByText(version)).toBeOnTheScreen();
});

describe('daily goal', () => {
  test.each([
    [null, '7.0 h', 420],
    [420, 'No goal', null],
    [420, 'Raise the goal', 426],
    [null, 'Raise the goal', 360],
    [6, 'Lower the goal', null],
  ])('from %s, "%s" gives %s', async (dailyGoalMin, name, expectedMin) => {
    const { store } = await openSettings({ settings: { dailyGoalMin } });
    await press(/^Daily goal/);
    await press(new RegExp(`^${name}`));
    expect(selectSettings(store.getState()).dailyGoalMin).toBe(expectedMin);
  });
});

describe('locale', () => {
  test('sets the date format', async () => {
    await openSettings();
    await chooseOption(/^Language and region/, 'English (UK)');
    await openTab('Log');
    expect(screen.getByText(/^Wednesday,? 13 January$/)).toBeOnTheScreen();
  });

  test('sets the default week start', async () => {
    await openSettings();
    await chooseOption(/^Language and region/, 'English (UK)');
    expect(screen.getByText('Monday')).toBeOnTheScreen();
  });

  test('Automatic follows the device', async () => {
    const { store } = await openSettings({
      settings: { locale: 'en-GB' },
      services: { getCountryCode: () => 'AU' },
    });
    await chooseOption(/^Language and region/, /Follows this device/);
    expect(selectLocale(store.getState())).toBe('en-AU');
  });
});

describe('microphone', () => {
  test('asks for an undetermined permission', async () => {
    const permissions = createPermissions({ checkMicrophone: 'undetermined' });
    await openSettings({ services: { permissions } });
    await press(/^Microphone/);
    await press('Continue');
    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('opens the system settings when denied', async () => {
    const permissions = createPermissions({ checkMicrophone: 'denied' });
    await openSettings({ services: { permissions } });
    await press(/^Microphone/);
    expect(permissions.openSettings).toHaveBeenCalled();
  });

  test('explains a phone without on-device recognition', async () => {
    const { transcriber } = createTestServices();
    transcriber.isAvailable.mockResolvedValue(false);
    await openSettings({ services: { transcriber } });
    expect(
      screen.getByText('Dictation is not available on this phone'),
    ).toBeOnTheScreen();
  });
});

describe('reminders', () => {
  test('turning them off cancels the scheduled ones', async () => {
    const { services } = await openSettings({ records: DEADLINE_RECORDS });
    expect(services.notifications.listReminders()).not.toEqual([]);
    await press(/^Deadline reminders/, 'switch');
    expect(services.notifications.listReminders()).toEqual([]);
  });

  test('link to the system settings when notifications are denied', async () => {
    const permissions = createPermissions({ checkNotifications: 'denied' });
    await openSettings({ services: { permissions } });
    await press('Open notification settings');
    expect(permissions.openSettings).toHaveBeenCalled();
  });

  test('the notice goes away when the user returns with notifications allowed', async () => {
    const permissions = createPermissions({ checkNotifications: 'denied' });
    await openSettings({ services: { permissions } });
    permissions.checkNotifications.mockResolvedValue('granted');
    await foregroundApp();
    expect(screen.queryByText(/^Notifications are turned off/)).toBeNull();
  });

  test('are scheduled once the user allows notifications', async () => {
    const permissions = createPermissions({
      checkNotifications: 'undetermined',
      requestNotifications: 'undetermined',
    });
    const { services } = await openSettings({
      records: DEADLINE_RECORDS,
      services: { permissions },
    });
    permissions.requestNotifications.mockResolvedValue('granted');
    permissions.checkNotifications.mockResolvedValue('granted');
    await press('Allow notifications');
    expect(services.notifications.listReminders()).not.toEqual([]);
  });
});

test('the privacy page says that device-only records can be lost', async () => {
  await openSettings();
  await press('Privacy');
  expect(screen.getByText(/they are lost with this device/)).toBeOnTheScreen();
});

test('a license opens with its text', async () => {
  await openSettings();
  await press('Open-source licenses');
  await press(/^Inter/);
  expect(screen.getByText(/^PERMISSION & CONDITIONS/)).toBeOnTheScreen();
});
