import fc from 'fast-check';
import {reviewLoads} from '../../counting/reviewLoads';
import type {OperationMode} from '../../models/operation';
import type {FieldChange} from '../../tracking/trackerTypes';
import {buildSetup, SECOND_MS} from '../builders';
import {
  flushPromises,
  restartProcess,
  type TestTracker,
} from '../createTestTracker';
import {buildFix} from '../fixBuilders';
import {expectConsistentDatabase, readAllRecords} from './consistency';

/** The tally that a driver would keep on paper. */
export interface Model {
  mode: OperationMode;
  endedCounts: number[];
  /** Null while no operation is active. */
  activeCount: number | null;
  isInZone: boolean;
  isPaused: boolean;
  hasPermission: boolean;
  /** The load on board is already written down for a finished field. */
  isLoadAssigned: boolean;
}

/** `app` is replaced at a restart. */
export interface System {
  app: TestTracker;
}

type Command = fc.AsyncCommand<Model, System>;

/** Every command ends with a standstill that confirms the side, then the checks. */
function createCommand(
  name: string,
  check: (model: Model) => boolean,
  run: Command['run'],
): Command {
  return {
    check,
    toString: () => name,
    async run(model, system) {
      await run(model, system);
      await flushPromises();
      await system.app.vehicle.standStill(3 * SECOND_MS);
      if (model.hasPermission && isOnCountedSide(model)) {
        model.isLoadAssigned = false;
      }

      const records = await readAllRecords(system.app);
      expect(records.map(({operation}) => operation.finalCount)).toEqual(
        model.endedCounts.concat(model.activeCount ?? []),
      );
      expect(system.app.getLive()?.record.operation.finalCount ?? null).toBe(
        model.activeCount,
      );
      await expectConsistentDatabase(system.app);
    },
  };
}

const isAlwaysAllowed = () => true;
const isActive = (model: Model) => model.activeCount !== null;

function isOnCountedSide({mode, isInZone}: Model) {
  return isInZone === (mode === 'harvesting');
}

function changeCount(model: Model, difference: number) {
  model.activeCount = (model.activeCount ?? 0) + difference;
}

function endTally(model: Model) {
  model.endedCounts.push(model.activeCount ?? 0);
  model.activeCount = null;
  model.isPaused = false;
}

const crossBoundary = createCommand(
  'cross boundary',
  isAlwaysAllowed,
  async (model, {app}) => {
    await (model.isInZone ? app.vehicle.visitField() : app.vehicle.visitZone());
    model.isInZone = !model.isInZone;
    if (
      isActive(model) &&
      model.hasPermission &&
      !model.isPaused &&
      isOnCountedSide(model)
    ) {
      changeCount(model, model.isLoadAssigned ? 0 : 1);
    }
  },
);

const injectJump = createCommand('jump', isAlwaysAllowed, (_model, {app}) =>
  app.locationSource.replayFixes([
    buildFix(2_000, {at: app.clock.now() + SECOND_MS}),
  ]),
);

const addLoad = createCommand('add', isActive, (model, {app}) => {
  changeCount(model, 1);
  return app.tracker.addLoad();
});

const undoLoad = createCommand(
  'undo',
  model => Boolean(model.activeCount),
  (model, {app}) => {
    changeCount(model, -1);
    return app.tracker.undoLastLoad();
  },
);

const togglePause = createCommand('toggle pause', isActive, (model, {app}) => {
  model.isPaused = !model.isPaused;
  return app.tracker.setPaused(model.isPaused);
});

const togglePermission = createCommand(
  'toggle permission',
  isAlwaysAllowed,
  (model, {app}) => {
    model.hasPermission = !model.hasPermission;
    return app.changePermissions({
      backgroundLocation: model.hasPermission ? 'granted' : 'blocked',
    });
  },
);

const restartApp = createCommand(
  'restart',
  isAlwaysAllowed,
  async (_model, system) => {
    system.app = await restartProcess(system.app);
  },
);

const startOperation = createCommand(
  'start',
  model => !isActive(model) && model.hasPermission,
  async (model, {app}) => {
    await app.tracker.startOperation(buildSetup({mode: model.mode}));
    model.activeCount = 0;
    model.isLoadAssigned = false;
  },
);

/** The model covers the live count; the load review has its own tests. */
async function declineFindings({tracker, getLive}: TestTracker) {
  for (const {findingKey} of reviewLoads(getLive()!.record)) {
    await tracker.resolveFinding(findingKey, false);
  }
}

const endOperation = createCommand('end', isActive, async (model, {app}) => {
  await declineFindings(app);
  await app.tracker.endOperation();
  endTally(model);
});

function createFieldChange(loadOnBoard: FieldChange['loadOnBoard']) {
  return createCommand(
    `next field (${loadOnBoard})`,
    model => isActive(model) && model.hasPermission,
    async (model, {app}) => {
      await declineFindings(app);
      await app.tracker.changeField({farmId: null, fieldId: null, loadOnBoard});
      const isCounted = isOnCountedSide(model);
      const canMove = !model.isLoadAssigned;
      const movesBack =
        canMove && loadOnBoard === 'finished_field' && !isCounted;
      const movesOn =
        canMove &&
        loadOnBoard === 'next_field' &&
        isCounted &&
        model.activeCount !== 0;
      changeCount(model, Number(movesBack) - Number(movesOn));
      endTally(model);
      model.activeCount = Number(movesOn);
      model.isLoadAssigned ||= movesBack;
    },
  );
}

export const commandArbitrary = fc.oneof(
  {weight: 5, arbitrary: fc.constant(crossBoundary)},
  {weight: 1, arbitrary: fc.constant(startOperation)},
  {
    weight: 1,
    arbitrary: fc
      .constantFrom(null, 'finished_field', 'next_field')
      .map(createFieldChange),
  },
  {
    weight: 5,
    arbitrary: fc.constantFrom(
      injectJump,
      addLoad,
      undoLoad,
      togglePause,
      togglePermission,
      restartApp,
      endOperation,
    ),
  },
);
