import notifee, {AlarmType, TriggerType} from '@notifee/react-native';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import {escape} from 'es-toolkit/string/escape';
import type {
  NotificationService,
  NotificationText,
} from '../NotificationService';
import {buildChannels, buildNotification} from './notificationContent';

function createNotifeeService(): NotificationService {
  // notifee requires a handler, although a press only has to open the app.
  notifee.onBackgroundEvent(() => Promise.resolve());

  return {
    createChannels: names => notifee.createChannels(buildChannels(names)),
    async show(kind, text) {
      await notifee.displayNotification(buildNotification(kind, text));
    },
    async schedule(kind, text, timestampMs) {
      await notifee.createTriggerNotification(buildNotification(kind, text), {
        type: TriggerType.TIMESTAMP,
        timestamp: timestampMs,
        // It fires in Doze mode, and needs no exact-alarm permission.
        alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE},
      });
    },
    cancel: kind => notifee.cancelNotification(kind),
  };
}

/** On Android notifee parses the text as HTML, and it can hold a user's names. */
function escapeHtml({title, body}: NotificationText): NotificationText {
  return {title: escape(title), body: escape(body)};
}

export function createAndroidNotificationService(): NotificationService {
  const service = createNotifeeService();

  return {
    ...service,
    show: (kind, text) => service.show(kind, escapeHtml(text)),
    schedule: (kind, text, timestampMs) =>
      service.schedule(kind, escapeHtml(text), timestampMs),
  };
}

/** The status does not expire on iOS, so it is posted only when it changes. */
export function createIosNotificationService(): NotificationService {
  const service = createNotifeeService();
  let statusText: NotificationText | null = null;

  async function showStatus(text: NotificationText) {
    if (!isEqual(text, statusText)) {
      await service.show('status', text);
      statusText = text;
    }
  }

  return {
    ...service,
    show: (kind, text) =>
      kind === 'status' ? showStatus(text) : service.show(kind, text),
    cancel(kind) {
      if (kind === 'status') {
        statusText = null;
      }
      return service.cancel(kind);
    },
  };
}
