import {
  getFixedText,
  getLocationWarningText,
  getStatusText,
} from './notificationTexts';
import {getBlocker, type TrackerContext} from './trackerContext';
import type {LiveOperation} from './trackerTypes';

function getLiveOperation({
  store,
  location,
  watchdog,
}: TrackerContext): LiveOperation | null {
  const active = store.getActive();
  return (
    active && {
      record: active.record,
      zone: active.zone,
      side: active.counting.side,
      profile: active.counting.profile,
      hasStorageFailure: store.hasFailure(),
      hasLocationFailure: location.hasFailure() || watchdog.hasTimedOut(),
    }
  );
}

/** Location is on only for an active operation or a screen that watches. */
export function updateLocationRequest(context: TrackerContext): void {
  const {store, positions, location, permissions} = context;
  if (!context.isInitialized) {
    return;
  }
  const active = store.getActive();
  // Starting the source without permission would open the system's dialog.
  const isWatched =
    positions.hasSubscriber() && permissions?.location === 'granted';
  location.setRequest(
    active || isWatched
      ? {
          profile: active?.counting.profile ?? 'precise',
          isPersistent: active !== null,
          serviceNotification: getFixedText(
            'service',
            context.getLocalization().t,
          ),
        }
      : null,
  );
}

function updateNotifications(
  context: TrackerContext,
  live: LiveOperation | null,
) {
  const {notifier} = context;
  const {t} = context.getLocalization();
  const blocker = getBlocker(context);
  const isSuspended =
    live !== null && (blocker !== null || live.hasLocationFailure);
  notifier.update('status', live && getStatusText(live.record, isSuspended, t));
  notifier.update(
    'locationWarning',
    isSuspended ? getLocationWarningText(blocker, t) : null,
  );
  notifier.update(
    'storageWarning',
    live?.hasStorageFailure ? getFixedText('storageWarning', t) : null,
  );
}

/** Passes the current state to the location source, notifications and listener. */
export function publishState(context: TrackerContext): void {
  const live = getLiveOperation(context);
  updateLocationRequest(context);
  updateNotifications(context, live);
  context.listener.onOperationChange(live);
  context.positions.setZone(live?.zone ?? null);
}
