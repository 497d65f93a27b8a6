import {
  getFixedText,
  getLocationWarningText,
  getStatusText,
} from './notificationTexts';
import {getBlocker, type Runtime} from './runtime';
import type {LiveOperation} from './trackerTypes';

function getLiveOperation({
  store,
  location,
  watchdog,
}: Runtime): LiveOperation | null {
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
export function updateLocationRequest(runtime: Runtime): void {
  const {store, positions, location, permissions} = runtime;
  if (!runtime.isInitialized) {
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
            runtime.getLocalization().t,
          ),
        }
      : null,
  );
}

function updateNotifications(runtime: Runtime, live: LiveOperation | null) {
  const {notifier} = runtime;
  const {t} = runtime.getLocalization();
  const blocker = getBlocker(runtime);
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
export function publishState(runtime: Runtime): void {
  const live = getLiveOperation(runtime);
  updateLocationRequest(runtime);
  updateNotifications(runtime, live);
  runtime.listener.onOperationChange(live);
  runtime.positions.setZone(live?.zone ?? null);
}
