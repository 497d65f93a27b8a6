import {isEqual} from 'es-toolkit/predicate/isEqual';
import {resetSide} from '../counting/processFix';
import type {PermissionState} from '../models/permissions';
import {publishState, updateLocationRequest} from './publishState';
import {getBlocker, type TrackerContext} from './trackerContext';

/** The vehicle may have crossed the boundary while its fixes were ignored. */
function resumeCounting({store, watchdog, location}: TrackerContext) {
  const active = store.requireActive();
  store.stage({...active, counting: resetSide(active.counting)});
  watchdog.reset();
  location.restart();
}

function applyPermissions(
  context: TrackerContext,
  permissions: PermissionState,
) {
  const wasBlocked = getBlocker(context) !== null;
  context.permissions = permissions;
  if (context.store.getActive()) {
    if (wasBlocked && !getBlocker(context)) {
      resumeCounting(context);
    }
    publishState(context);
  }
  context.listener.onPermissionsChange(permissions);
}

export function handlePermissions(
  context: TrackerContext,
  permissions: PermissionState,
): void {
  if (!isEqual(permissions, context.permissions)) {
    applyPermissions(context, permissions);
  }
  if (!context.store.getActive()) {
    updateLocationRequest(context);
    // Without an operation there is no tick to retry a failed start or stop.
    context.location.synchronize();
  }
}
