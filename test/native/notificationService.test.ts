import './mockNativeLibraries';
import {
  AlarmType,
  AndroidDefaults,
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import {
  createAndroidNotificationService,
  createIosNotificationService,
} from '../../services/native/notificationService';
import type {NotificationKind} from '../../services/NotificationService';
import {MINUTE_MS} from '../builders';
import {getLastCall} from './mocks/mockFunction';
import {notifee} from './mocks/notifee';

const TEXT = {title: 'Load #3 – 14:32', body: 'Long Acre'};

describe('Android', () => {
  async function showNotification(kind: NotificationKind, text = TEXT) {
    const service = createAndroidNotificationService();
    await service.createChannels({
      status: 'Status',
      loads: 'Loads',
      warnings: 'Warnings',
    });
    await service.show(kind, text);
    const [channels] = getLastCall(notifee.createChannels);
    const [notification] = getLastCall(notifee.displayNotification);
    const channel = channels.find(
      ({id}) => id === notification.android?.channelId,
    );
    return {notification, channel};
  }

  test('a load is readable on the lock screen', async () => {
    const {notification, channel} = await showNotification('load');

    expect(notification).toMatchObject({
      ...TEXT,
      android: {visibility: AndroidVisibility.PUBLIC},
    });
    expect(channel).toMatchObject({
      name: 'Loads',
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
    });
  });

  test.each(['load', 'status'] as const)(
    '%s has no sound or vibration of its own',
    async kind => {
      const {notification, channel} = await showNotification(kind);

      expect(channel?.vibration).toBe(false);
      expect(channel?.sound).toBeUndefined();
      expect(notification.android?.defaults).toEqual([AndroidDefaults.LIGHTS]);
    },
  );

  test.each([
    'locationWarning',
    'storageWarning',
    'reminder',
    'countingStopped',
  ] as const)('%s sounds and opens the app', async kind => {
    const {notification, channel} = await showNotification(kind);

    expect(channel).toMatchObject({name: 'Warnings', sound: 'default'});
    expect(notification.android?.pressAction).toEqual({id: 'default'});
  });

  test('the status is ongoing and expires without a refresh', async () => {
    const {notification} = await showNotification('status');

    expect(notification.android).toMatchObject({
      ongoing: true,
      autoCancel: false,
      timeoutAfter: 2.5 * MINUTE_MS,
    });
  });

  test('an unchanged status is posted again, which renews its timeout', async () => {
    const service = createAndroidNotificationService();

    await service.show('status', TEXT);
    await service.show('status', TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('a name with markup stays text', async () => {
    const {notification} = await showNotification('load', {
      ...TEXT,
      body: '<b>A & B',
    });

    expect(notification.body).toBe('&lt;b&gt;A &amp; B');
  });

  test('schedules an inexact alarm that fires in Doze mode', async () => {
    const timestamp = Date.now() + 5 * MINUTE_MS;

    await createAndroidNotificationService().schedule(
      'countingStopped',
      TEXT,
      timestamp,
    );

    expect(getLastCall(notifee.createTriggerNotification)).toMatchObject([
      {id: 'countingStopped'},
      {timestamp, alarmManager: {type: AlarmType.SET_AND_ALLOW_WHILE_IDLE}},
    ]);
  });

  test('rejects a timestamp in the past', async () => {
    await expect(
      createAndroidNotificationService().schedule('reminder', TEXT, 0),
    ).rejects.toThrow('must be in the future');
  });

  test('cancels the notification that it showed', async () => {
    const {notification} = await showNotification('reminder');

    await createAndroidNotificationService().cancel('reminder');

    expect(notifee.cancelNotification).toHaveBeenCalledWith(notification.id);
  });
});

describe('iOS', () => {
  test.each([
    {kind: 'status', interruptionLevel: 'passive', sound: undefined},
    {kind: 'load', interruptionLevel: 'active', sound: undefined},
    {kind: 'countingStopped', interruptionLevel: 'active', sound: 'default'},
  ] as const)(
    '$kind is $interruptionLevel with sound $sound',
    async ({kind, interruptionLevel, sound}) => {
      await createIosNotificationService().show(kind, TEXT);

      const [{ios}] = getLastCall(notifee.displayNotification);
      expect(ios?.interruptionLevel).toBe(interruptionLevel);
      expect(ios?.sound).toBe(sound);
    },
  );

  test('posts the status only when its text changes', async () => {
    const service = createIosNotificationService();

    await service.show('status', TEXT);
    await service.show('status', {...TEXT});
    await service.show('status', {...TEXT, title: '4 loads'});

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('posts the same status again after a cancel', async () => {
    const service = createIosNotificationService();
    await service.show('status', TEXT);
    await service.cancel('status');

    await service.show('status', TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });

  test('posts the same status again after a failure', async () => {
    const service = createIosNotificationService();
    notifee.displayNotification.mockRejectedValueOnce(
      new Error('Not authorized'),
    );
    await expect(service.show('status', TEXT)).rejects.toThrow(
      'Not authorized',
    );

    await service.show('status', TEXT);

    expect(notifee.displayNotification).toHaveBeenCalledTimes(2);
  });
});
