import {Mutex} from 'async-mutex';
import {noop} from 'es-toolkit/function/noop';
import {once} from 'es-toolkit/function/once';
import {
  addActiveLoad,
  changeZone,
  resolveActiveFinding,
  setPaused,
  undoLastLoad,
} from './editCommands';
import {testFeedback} from './feedback';
import {handleFix} from './handleFix';
import {handlePermissions} from './handlePermissions';
import {handleTick} from './handleTick';
import {
  changeField,
  continueOperation,
  endOperation,
  resumeStoredOperation,
  startOperation,
} from './lifecycleCommands';
import {createLocationController} from './locationController';
import {createLogBuffer} from './logBuffer';
import {createNotifier} from './notifier';
import {createOperationStore} from './operationStore';
import {createPositionFeed} from './positionFeed';
import {publishState, updateLocationRequest} from './publishState';
import type {Runtime} from './runtime';
import {createStopwatch} from './stopwatch';
import type {
  Tracker,
  TrackerDependencies,
  TrackerListener,
} from './trackerTypes';
import {createWatchdog} from './watchdog';

/** Android sends no event when a permission is granted, so it is polled. */
const PERMISSION_POLL_INTERVAL_MS = 30_000;

function createRuntime(
  dependencies: TrackerDependencies,
  listener: TrackerListener,
  onTick: () => Promise<void>,
): Runtime {
  const {services, database} = dependencies;
  const log = createLogBuffer(database, services.clock);
  const runtime: Runtime = {
    ...dependencies,
    listener,
    log,
    onTick,
    location: createLocationController(services, () => publishState(runtime)),
    notifier: createNotifier(dependencies),
    positions: createPositionFeed(listener),
    store: createOperationStore(dependencies, log),
    watchdog: createWatchdog(services.clock),
    flushStopwatch: createStopwatch(services.clock),
    heartbeatStopwatch: createStopwatch(services.clock),
    isInitialized: false,
    permissions: null,
    remindedIdleSince: null,
  };
  return runtime;
}

function watchPosition(runtime: Runtime): () => void {
  runtime.positions.addSubscriber();
  updateLocationRequest(runtime);
  return once(() => {
    runtime.positions.removeSubscriber();
    updateLocationRequest(runtime);
  });
}

/** Queued tasks await only the database, so no device service can stall counting. */
export function createTracker(
  dependencies: TrackerDependencies,
  listener: TrackerListener,
): Tracker {
  const {clock, locationSource, permissionService} = dependencies.services;
  const queue = new Mutex();
  const permissionStopwatch = createStopwatch(clock);
  const runtime = createRuntime(dependencies, listener, onTick);

  function enqueue<Arguments extends unknown[], Result>(
    task: (runtime: Runtime, ...args: Arguments) => Result | Promise<Result>,
    ...args: Arguments
  ): Promise<Result> {
    return queue.runExclusive(() => task(runtime, ...args));
  }

  async function refreshPermissions() {
    await enqueue(handlePermissions, await permissionService.getState());
  }

  /** After a failed read, the last known permissions stay in effect. */
  function pollPermissions() {
    return refreshPermissions().catch(noop);
  }

  function onTick() {
    if (permissionStopwatch.pollInterval(PERMISSION_POLL_INTERVAL_MS)) {
      void pollPermissions();
    }
    return enqueue(handleTick);
  }

  return {
    refreshPermissions,
    async initialize() {
      await pollPermissions();
      // Set right before the resume is queued, so that every fix waits behind it.
      locationSource.setListener({
        onFix: fix => enqueue(handleFix, fix).catch(noop),
        onProviderChange: pollPermissions,
      });
      await enqueue(resumeStoredOperation);
    },
    async startOperation(setup) {
      await refreshPermissions();
      return enqueue(startOperation, setup);
    },
    async continueOperation(operationId) {
      await refreshPermissions();
      return enqueue(continueOperation, operationId);
    },
    endOperation: () => enqueue(endOperation),
    changeField: change => enqueue(changeField, change),
    changeZone: zone => enqueue(changeZone, zone),
    addLoad: () => enqueue(addActiveLoad),
    undoLastLoad: () => enqueue(undoLastLoad),
    setPaused: isPaused => enqueue(setPaused, isPaused),
    resolveFinding: (findingKey, isApplied) =>
      enqueue(resolveActiveFinding, findingKey, isApplied),
    watchPosition: () => watchPosition(runtime),
    readLog: limit => enqueue(({log}) => log.readEntries(limit)),
    clearLog: () => enqueue(({log}) => log.deleteEntries()),
    testFeedback: () => testFeedback(runtime),
  };
}
