/** Runs notifee's JavaScript, with its validators, over a mock of its native module. */
const NATIVE_METHODS = [
  'addListener',
  'cancelAllNotificationsWithIds',
  'createChannels',
  'createTriggerNotification',
  'displayNotification',
  'getDisplayedNotifications',
  'getInitialNotification',
  'getTriggerNotificationIds',
  'removeListeners',
  'setNotificationCategories',
];
const PRESS = 1;
const ACTION_PRESS = 2;
const DELIVERED = 3;

const TIMER = {
  id: 'timer/1',
  entryId: 'entry-1',
  title: 'Timer running',
  body: 'Started at 9:00 AM',
  status: 'running',
  chronometerStartMs: 1741000000000,
};
const REMINDER_DETAIL = { notification: { data: { projectId: 'project-1' } } };
const PAUSE_EVENT = {
  type: ACTION_PRESS,
  detail: {
    notification: { data: { entryId: 'entry-1' } },
    pressAction: { id: 'pause' },
  },
};

/** notifee reads Platform.OS when it loads, so each call loads the modules again. */
function loadAdapter(platform, { initialEvent = null } = {}) {
  jest.resetModules();
  const reactNative = require('react-native');
  const nativeModule = Object.fromEntries(
    NATIVE_METHODS.map(name => [name, jest.fn(async () => {})]),
  );
  nativeModule.ANDROID_API_LEVEL = 36;
  nativeModule.getInitialNotification.mockResolvedValue(initialEvent);
  reactNative.Platform.OS = platform;
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const registerTask = jest
    .spyOn(reactNative.AppRegistry, 'registerHeadlessTask')
    .mockImplementation(() => {});

  return {
    notifications: require('./createNotifications').createNotifications(),
    nativeModule,
    emitEvent: event =>
      reactNative.DeviceEventEmitter.emit(
        'app.notifee.notification-event',
        event,
      ),
    runHeadlessTask: event => registerTask.mock.lastCall[1]()(event),
  };
}

describe.each(['ios', 'android'])('on %s', platform => {
  test('schedules a reminder without AlarmManager', async () => {
    const { notifications, nativeModule } = loadAdapter(platform);
    const fireAtMs = Date.now() + 60000;
    await notifications.scheduleReminder({
      id: 'reminder/1',
      projectId: 'project-1',
      title: 'Deadline today',
      body: 'Due Monday',
      fireAtMs,
    });
    expect(nativeModule.createTriggerNotification).toHaveBeenCalledWith(
      expect.objectContaining({
        id: 'reminder/1',
        ...REMINDER_DETAIL.notification,
      }),
      { type: 0, timestamp: fireAtMs, repeatFrequency: -1 },
    );
  });

  test('lists displayed and scheduled ids, without those of the system', async () => {
    const { notifications, nativeModule } = loadAdapter(platform);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: 'timer/1', data: { entryId: 'entry-1' } } },
      { notification: { id: '2147483647' } },
    ]);
    nativeModule.getTriggerNotificationIds.mockResolvedValue(['reminder/1']);
    expect(await notifications.listIds()).toEqual(['timer/1', 'reminder/1']);
  });

  test('cancels only the given ids', async () => {
    const { notifications, nativeModule } = loadAdapter(platform);
    await notifications.cancel(['timer/1']);
    const [ids] = nativeModule.cancelAllNotificationsWithIds.mock.lastCall;
    expect(ids).toEqual(['timer/1']);
  });

  test('passes a foreground button press to the handler', () => {
    const { notifications, emitEvent } = loadAdapter(platform);
    const handler = jest.fn();
    notifications.setTimerActionHandler(handler);
    emitEvent(PAUSE_EVENT);
    expect(handler).toHaveBeenCalledWith({
      actionId: 'pause',
      entryId: 'entry-1',
    });
  });

  test('delivers an earlier tap to the first listener only', () => {
    const { notifications, emitEvent } = loadAdapter(platform);
    const projectIds = [];
    emitEvent({ type: PRESS, detail: REMINDER_DETAIL });
    notifications.addProjectOpenListener(id => projectIds.push(id))();
    notifications.addProjectOpenListener(id => projectIds.push(id));
    expect(projectIds).toEqual(['project-1']);
  });

  test.each([
    ['a delivered reminder', { type: DELIVERED, detail: REMINDER_DETAIL }],
    ['a tapped timer', { type: PRESS, detail: PAUSE_EVENT.detail }],
  ])('opens no project for %s', (_, event) => {
    const { notifications, emitEvent } = loadAdapter(platform);
    const listener = jest.fn();
    notifications.addProjectOpenListener(listener);
    emitEvent(event);
    expect(listener).not.toHaveBeenCalled();
  });
});

describe('on Android only', () => {
  async function getDisplayedOptions(timer) {
    const { notifications, nativeModule } = loadAdapter('android');
    await notifications.showTimer(timer);
    return nativeModule.displayNotification.mock.lastCall[0].android;
  }

  test('shows a running timer as an ongoing chronometer with Pause and Stop', async () => {
    expect(await getDisplayedOptions(TIMER)).toMatchObject({
      ongoing: true,
      showChronometer: true,
      timestamp: TIMER.chronometerStartMs,
      actions: [
        { pressAction: { id: 'pause' } },
        { pressAction: { id: 'stop' } },
      ],
    });
  });

  test('shows a paused timer with Resume and Stop and no chronometer', async () => {
    const pausedTimer = {
      ...TIMER,
      status: 'paused',
      chronometerStartMs: null,
    };
    expect(await getDisplayedOptions(pausedTimer)).toMatchObject({
      showChronometer: false,
      actions: [
        { pressAction: { id: 'resume' } },
        { pressAction: { id: 'stop' } },
      ],
    });
  });

  test('keeps the background task alive until the handler settles', async () => {
    const { notifications, runHeadlessTask } = loadAdapter('android');
    notifications.setTimerActionHandler(() =>
      Promise.reject(new Error('settled')),
    );
    await expect(runHeadlessTask(PAUSE_EVENT)).rejects.toThrow('settled');
  });

  test('delivers the reminder that launched the app', async () => {
    const { notifications } = loadAdapter('android', {
      initialEvent: REMINDER_DETAIL,
    });
    const projectId = await new Promise(notifications.addProjectOpenListener);
    expect(projectId).toBe('project-1');
  });
});

test('registers the iOS category that a timer names', async () => {
  const { notifications, nativeModule } = loadAdapter('ios');
  await notifications.showTimer(TIMER);
  const [{ ios }] = nativeModule.displayNotification.mock.lastCall;
  const [categories] = nativeModule.setNotificationCategories.mock.lastCall;
  expect(categories.find(({ id }) => id === ios.categoryId)).toMatchObject({
    actions: [{ title: 'Pause' }, { title: 'Stop and save' }],
  });
});
