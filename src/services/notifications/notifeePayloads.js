import { AndroidImportance, AndroidVisibility } from '@notifee/react-native';
import { i18n } from '../../locales/i18n';
import { lightPalette } from '../../theme/palettes';

const ACTION_IDS_BY_TIMER_STATUS = {
  running: ['pause', 'stop'],
  paused: ['resume', 'stop'],
  needsReview: ['resume'],
};

const ANDROID_DEFAULTS = {
  smallIcon: 'ic_notification',
  color: lightPalette.primary,
  // The text names no client or project, so the lock screen may show it.
  visibility: AndroidVisibility.PUBLIC,
  // `default` opens the app.
  pressAction: { id: 'default' },
};

function listTimerActions(status) {
  return ACTION_IDS_BY_TIMER_STATUS[status].map(id => ({
    id,
    title: i18n.t(`notifications.actions.${id}`),
  }));
}

export function listAndroidChannels() {
  return [
    {
      id: 'timers',
      name: i18n.t('notifications.channels.timers'),
      importance: AndroidImportance.LOW,
      badge: false,
      vibration: false,
    },
    {
      id: 'reminders',
      name: i18n.t('notifications.channels.reminders'),
      importance: AndroidImportance.HIGH,
      sound: 'default',
    },
  ];
}

/** iOS takes a notification's buttons from its category, which here is the timer status. */
export function listIosCategories() {
  return Object.keys(ACTION_IDS_BY_TIMER_STATUS).map(status => ({
    id: status,
    actions: listTimerActions(status),
  }));
}

export function createTimerPayload(notification) {
  const { id, entryId, title, body, status, chronometerStartMs } = notification;
  const chronometer =
    chronometerStartMs === null
      ? {}
      : { showChronometer: true, timestamp: chronometerStartMs };
  return {
    id,
    title,
    body,
    data: { entryId },
    android: {
      ...ANDROID_DEFAULTS,
      ...chronometer,
      channelId: 'timers',
      ongoing: status === 'running',
      autoCancel: false,
      actions: listTimerActions(status).map(action => ({
        title: action.title,
        pressAction: { id: action.id },
      })),
    },
    ios: {
      categoryId: status,
      threadId: 'timers',
      interruptionLevel: 'passive',
      foregroundPresentationOptions: {
        list: true,
        banner: false,
        sound: false,
        badge: false,
      },
    },
  };
}

export function createReminderPayload({ id, projectId, title, body }) {
  return {
    id,
    title,
    body,
    data: { projectId },
    android: { ...ANDROID_DEFAULTS, channelId: 'reminders' },
    ios: { threadId: 'reminders', sound: 'default' },
  };
}
