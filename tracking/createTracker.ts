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
import {createStopwatch} from './stopwatch';
import type {TrackerContext} from './trackerContext';
import type {
  Tracker,
  TrackerDependencies,
  TrackerListener,
} from './trackerTypes';
import {createWatchdog} from './watchdog';

/** Android sends no event when a permission is granted, so it is polled. */
const PERMISSION_POLL_INTERVAL_MS = 30_000;

function createContext(
  dependencies: TrackerDependencies,
  listener: TrackerListener,
  onTick: () => Promise<void>,
): TrackerContext {
  const {services, database} = dependencies;
  const log = createLogBuffer(database, services.clock);
  const context: TrackerContext = {
    ...dependencies,
    listener,
    log,
    onTick,
    location: createLocationController(services, () => publishState(context)),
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
  return context;
}

function watchPosition(context: TrackerContext): () => void {
  context.positions.addSubscriber();
  updateLocationRequest(context);
  return once(() => {
    context.positions.removeSubscriber();
    updateLocationRequest(context);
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
  const context = createContext(dependencies, listener, onTick);

  function enqueue<Arguments extends unknown[], Result>(
    task: (
      context: TrackerContext,
      ...args: Arguments
    ) => Result | Promise<Result>,
    ...args: Arguments
  ): Promise<Result> {
    return queue.runExclusive(() => task(context, ...args));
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
    watchPosition: () => watchPosition(context),
    readLog: limit => enqueue(({log}) => log.readEntries(limit)),
    clearLog: () => enqueue(({log}) => log.deleteEntries()),
    testFeedback: () => testFeedback(context),
  };
}
