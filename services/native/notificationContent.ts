import {
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
  type AndroidChannel,
  type Notification,
} from '@notifee/react-native';
import {lightColors} from '../../assets/colors/palette';
import type {
  NotificationChannelNames,
  NotificationKind,
  NotificationText,
} from '../NotificationService';

type Presentation = Required<Pick<Notification, 'android' | 'ios'>>;

/** Android fixes a channel's behaviour at creation: a change needs a new id. */
const CHANNEL_IDS = {
  status: 'status-v1',
  loads: 'loads-v1',
  warnings: 'warnings-v1',
};

/** Tolerates one missed refresh. The tracker refreshes once a minute. */
const STATUS_TIMEOUT_MS = 150_000;

// `importance` and `defaults` apply to Android 7, which has no channels.
const STATUS_PRESENTATION: Presentation = {
  android: {
    channelId: CHANNEL_IDS.status,
    defaults: [AndroidDefaults.LIGHTS],
    ongoing: true,
    autoCancel: false,
    onlyAlertOnce: true,
    timeoutAfter: STATUS_TIMEOUT_MS,
  },
  ios: {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: {alert: false, banner: false, list: true},
  },
};

/** Silent, because FeedbackPlayer gives the count's tone and vibration. */
const LOAD_PRESENTATION: Presentation = {
  android: {
    channelId: CHANNEL_IDS.loads,
    importance: AndroidImportance.HIGH,
    defaults: [AndroidDefaults.LIGHTS],
  },
  ios: {interruptionLevel: 'active'},
};

const WARNING_PRESENTATION: Presentation = {
  android: {
    channelId: CHANNEL_IDS.warnings,
    importance: AndroidImportance.HIGH,
  },
  ios: {interruptionLevel: 'active', sound: 'default'},
};

const PRESENTATIONS: Record<NotificationKind, Presentation> = {
  status: STATUS_PRESENTATION,
  load: LOAD_PRESENTATION,
  locationWarning: WARNING_PRESENTATION,
  storageWarning: WARNING_PRESENTATION,
  reminder: WARNING_PRESENTATION,
  countingStopped: WARNING_PRESENTATION,
};

export function buildChannels(
  names: NotificationChannelNames,
): AndroidChannel[] {
  return [
    {
      id: CHANNEL_IDS.status,
      name: names.status,
      // Many lock screens hide notifications of LOW importance.
      importance: AndroidImportance.DEFAULT,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    },
    {
      id: CHANNEL_IDS.loads,
      name: names.loads,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    },
    {
      id: CHANNEL_IDS.warnings,
      name: names.warnings,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: true,
      sound: 'default',
    },
  ];
}

export function buildNotification(
  kind: NotificationKind,
  {title, body}: NotificationText,
): Notification {
  const {android, ios} = PRESENTATIONS[kind];
  return {
    id: kind,
    title,
    body,
    android: {
      smallIcon: 'ic_notification',
      color: lightColors.primary,
      visibility: AndroidVisibility.PUBLIC,
      pressAction: {id: 'default'},
      ...android,
    },
    ios,
  };
}
