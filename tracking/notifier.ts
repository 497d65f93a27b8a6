import {memoize} from 'es-toolkit/function/memoize';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {Language} from '../models/settings';
import type {
  NotificationKind,
  NotificationText,
} from '../services/NotificationService';
import {createDetachedRunner} from './detachedRunner';
import type {TrackerDependencies} from './trackerTypes';

export type Notifier = ReturnType<typeof createNotifier>;

/** Raises notifications without waiting for them, in order per kind. */
export function createNotifier({
  services: {notificationService, clock},
  getLocalization,
}: TrackerDependencies) {
  const getRunner = memoize((_kind: NotificationKind) =>
    createDetachedRunner(clock),
  );
  const currentTexts = new Map<NotificationKind, NotificationText | null>();
  let channelLanguage: Language | null = null;

  async function ensureChannels() {
    const {language, t} = getLocalization();
    if (language !== channelLanguage) {
      await notificationService.createChannels(
        t('notifications.channels', {returnObjects: true}),
      );
      channelLanguage = language;
    }
  }

  /** Unlike the other methods, it waits for the service and can reject. */
  async function showAndWait(kind: NotificationKind, text: NotificationText) {
    await ensureChannels();
    await notificationService.show(kind, text);
  }

  function show(kind: NotificationKind, text: NotificationText) {
    currentTexts.set(kind, text);
    getRunner(kind)(() => showAndWait(kind, text));
  }

  function cancel(kind: NotificationKind) {
    currentTexts.set(kind, null);
    getRunner(kind)(() => notificationService.cancel(kind));
  }

  /** Shows `text`, or cancels for null, unless that is already the case. */
  function update(kind: NotificationKind, text: NotificationText | null) {
    if (isEqual(text, currentTexts.get(kind))) {
      return;
    }
    if (text) {
      show(kind, text);
    } else {
      cancel(kind);
    }
  }

  /** Shows the current notification of `kind` again, if there is one. */
  function renew(kind: NotificationKind) {
    const text = currentTexts.get(kind);
    if (text) {
      show(kind, text);
    }
  }

  /** Also removes a notification of `kind` that has already been displayed. */
  function reschedule(
    kind: NotificationKind,
    text: NotificationText,
    delayMs: number,
  ) {
    currentTexts.set(kind, text);
    getRunner(kind)(async () => {
      await ensureChannels();
      await notificationService.cancel(kind);
      await notificationService.schedule(kind, text, clock.now() + delayMs);
    });
  }

  return {cancel, renew, reschedule, show, showAndWait, update};
}
