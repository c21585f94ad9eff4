import notifee, { EventType, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';
import { createBufferedEmitter } from '../createBufferedEmitter';
import {
  createReminderPayload,
  createTimerPayload,
  listAndroidChannels,
  listIosCategories,
} from './notifeePayloads';

async function listIds() {
  const [displayedNotifications, scheduledIds] = await Promise.all([
    notifee.getDisplayedNotifications(),
    notifee.getTriggerNotificationIds(),
  ]);
  // Android also lists the group summary that it adds, which has no notifee data.
  const displayedIds = displayedNotifications
    .filter(({ notification }) => notification.data)
    .map(({ notification }) => notification.id);
  return [...displayedIds, ...scheduledIds];
}

async function showTimer(notification) {
  await notifee.createChannels(listAndroidChannels());
  await notifee.setNotificationCategories(listIosCategories());
  await notifee.displayNotification(createTimerPayload(notification));
}

/** Uses Android's WorkManager, because notifee can drop alarms when exact alarms are denied. */
async function scheduleReminder(reminder) {
  await notifee.createChannels(listAndroidChannels());
  await notifee.createTriggerNotification(createReminderPayload(reminder), {
    type: TriggerType.TIMESTAMP,
    timestamp: reminder.fireAtMs,
  });
}

/**
 * Creates the Notifications service and registers notifee's foreground and
 * background handlers. Call it while the entry module loads: a button press can
 * start the JavaScript without rendering any component.
 */
export function createNotifications() {
  const projectOpenEmitter = createBufferedEmitter();
  let timerActionHandler = null;

  function openProject(notification) {
    const projectId = notification?.data?.projectId;
    if (projectId) {
      projectOpenEmitter.emit(projectId);
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      openProject(detail.notification);
    } else if (type === EventType.ACTION_PRESS) {
      await timerActionHandler({
        actionId: detail.pressAction.id,
        entryId: detail.notification.data.entryId,
      });
    }
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent(handleEvent);
  // iOS replays the tap that launched the app as an event; Android may not.
  if (Platform.OS === 'android') {
    notifee
      .getInitialNotification()
      .then(initialEvent => openProject(initialEvent?.notification));
  }

  return {
    listIds,
    showTimer,
    scheduleReminder,
    cancel: ids => notifee.cancelAllNotifications(ids),
    setTimerActionHandler(handler) {
      timerActionHandler = handler;
    },
    addProjectOpenListener: projectOpenEmitter.addListener,
  };
}
