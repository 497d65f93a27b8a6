import type Library from '@notifee/react-native';
import validateAndroidChannel from '@notifee/react-native/dist/validators/validateAndroidChannel';
import validateNotification from '@notifee/react-native/dist/validators/validateNotification';
import validateTrigger from '@notifee/react-native/dist/validators/validateTrigger';
import {mockFunction} from './mockFunction';

type Api = typeof Library;

/** Runs the library's own validators, which check more than its types do. */
export const notifee = {
  createChannels: mockFunction<Api['createChannels']>(async channels => {
    channels.forEach(validateAndroidChannel);
  }),
  displayNotification: mockFunction<Api['displayNotification']>(
    async notification => String(validateNotification(notification).id),
  ),
  createTriggerNotification: mockFunction<Api['createTriggerNotification']>(
    async (notification, trigger) => {
      validateTrigger(trigger);
      return String(validateNotification(notification).id);
    },
  ),
  cancelNotification: mockFunction<Api['cancelNotification']>(async () => {}),
  onBackgroundEvent: mockFunction<Api['onBackgroundEvent']>(),
};
