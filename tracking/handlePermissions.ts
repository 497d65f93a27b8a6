import {isEqual} from 'es-toolkit/predicate/isEqual';
import {resetSide} from '../counting/processFix';
import type {PermissionState} from '../models/permissions';
import {publishState, updateLocationRequest} from './publishState';
import {getBlocker, type Runtime} from './runtime';

/** The vehicle may have crossed the boundary while its fixes were ignored. */
function resumeCounting({store, watchdog, location}: Runtime) {
  const active = store.requireActive();
  store.stage({...active, counting: resetSide(active.counting)});
  watchdog.reset();
  location.restart();
}

function applyPermissions(runtime: Runtime, permissions: PermissionState) {
  const wasBlocked = getBlocker(runtime) !== null;
  runtime.permissions = permissions;
  if (runtime.store.getActive()) {
    if (wasBlocked && !getBlocker(runtime)) {
      resumeCounting(runtime);
    }
    publishState(runtime);
  }
  runtime.listener.onPermissionsChange(permissions);
}

export function handlePermissions(
  runtime: Runtime,
  permissions: PermissionState,
): void {
  if (!isEqual(permissions, runtime.permissions)) {
    applyPermissions(runtime, permissions);
  }
  if (!runtime.store.getActive()) {
    updateLocationRequest(runtime);
    // Without an operation there is no tick to retry a failed start or stop.
    runtime.location.synchronize();
  }
}
