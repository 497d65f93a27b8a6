import {noop} from 'es-toolkit/function/noop';
import {isEqual} from 'es-toolkit/predicate/isEqual';
import type {LocationRequest} from '../services/LocationSource';
import {createDetachedRunner} from './detachedRunner';
import type {TrackerServices} from './trackerTypes';

export type LocationController = ReturnType<typeof createLocationController>;

/** The only caller of the location source's start, update and stop. */
export function createLocationController(
  {locationSource, clock}: TrackerServices,
  onFailureChange: () => void,
) {
  const runDetached = createDetachedRunner(clock);
  // Undefined is an unknown state: an earlier process may have left the source on.
  let request: LocationRequest | null | undefined;
  let appliedRequest: typeof request;
  let needsRestart = false;
  let hasFailure = false;

  function setFailure(value: boolean) {
    if (value !== hasFailure) {
      hasFailure = value;
      onFailureChange();
    }
  }

  async function applyRequest(nextRequest: typeof request) {
    if (needsRestart) {
      needsRestart = false;
      appliedRequest = undefined;
      // A source that fails to stop may still start.
      await locationSource.stop().catch(noop);
    }
    if (!nextRequest) {
      await locationSource.stop();
    } else if (appliedRequest) {
      await locationSource.update(nextRequest);
    } else {
      await locationSource.start(nextRequest);
    }
    appliedRequest = nextRequest;
  }

  /** Brings the source in line with `request`, unless it already is. */
  function synchronize() {
    if (appliedRequest === request && !needsRestart) {
      return;
    }
    runDetached(async () => {
      try {
        await applyRequest(request);
        setFailure(false);
        // `request` may have changed during the call.
        synchronize();
      } catch {
        appliedRequest = undefined;
        setFailure(true);
      }
    });
  }

  return {
    synchronize,
    hasFailure: () => hasFailure,
    /** Null stops the source. */
    setRequest(nextRequest: LocationRequest | null) {
      if (!isEqual(nextRequest, request)) {
        request = nextRequest;
        synchronize();
      }
    },
    restart() {
      needsRestart = true;
      synchronize();
    },
  };
}
