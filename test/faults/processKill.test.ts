import {noop} from 'es-toolkit/function';
import {range, sumBy} from 'es-toolkit/math';
import {OPERATION_MODES, type OperationMode} from '../../models/operation';
import {MINUTE_MS, SECOND_MS} from '../builders';
import {
  restartProcess,
  startTestOperation,
  type TestTracker,
} from '../createTestTracker';
import {expectConsistentDatabase, readAllRecords} from './consistency';

/** The shortest trips that end a visit, since the scenario runs once per write. */
async function driveCycles({vehicle, clock}: TestTracker, cycleCount: number) {
  for (let index = 0; index < cycleCount; index += 1) {
    await vehicle.driveTo(20);
    await vehicle.driveTo(120);
    await clock.advanceBy(50 * SECOND_MS);
  }
}

/** Four cycles, with a field change that moves the load on board. */
async function runScenario(app: TestTracker, mode: OperationMode) {
  await driveCycles(app, 2);
  await app.tracker.changeField({
    farmId: 'farm-1',
    fieldId: 'field-1',
    loadOnBoard: mode === 'spreading' ? 'next_field' : 'finished_field',
  });
  await driveCycles(app, 2);
  await app.tracker.endOperation();
}

/** Halts the process right after write number `writeLimit`, if it gets that far. */
async function runUntilWrite(mode: OperationMode, writeLimit: number) {
  const app = await startTestOperation({mode});
  const execute = app.sqlDatabase.execute.bind(app.sqlDatabase);
  const writes: string[] = [];
  const halt = new Promise<void>(resolve => {
    app.sqlDatabase.execute = async (sql, parameters) => {
      const rows = await execute(sql, parameters);
      if (/^(INSERT|UPDATE|DELETE|COMMIT)/.test(sql)) {
        writes.push(sql);
      }
      if (writes.length === writeLimit) {
        resolve();
        await new Promise(noop);
      }
      return rows;
    };
  });
  await Promise.race([halt, runScenario(app, mode)]);
  return {app, writes};
}

async function readLoadCount(app: TestTracker) {
  return sumBy(
    await readAllRecords(app),
    record => record.operation.finalCount,
  );
}

/** The loud tones, plus the load that a confirmed harvesting field change adds. */
function getAnnouncedLoadCount(app: TestTracker, mode: OperationMode) {
  const toneCount = app.feedbackPlayer.tones.filter(
    tone => tone === 'loud',
  ).length;
  const hasChangedField = app.listener.onRecordsChange.mock.calls.length > 1;
  return toneCount + Number(mode === 'harvesting' && hasChangedField);
}

test.each(OPERATION_MODES)(
  'a kill at any write loses and doubles no %s load',
  async mode => {
    const writeCount = (await runUntilWrite(mode, Infinity)).writes.length;
    expect(writeCount).toBeGreaterThan(50);

    for (const writeLimit of range(1, writeCount + 1)) {
      const {app, writes} = await runUntilWrite(mode, writeLimit);
      const nextApp = await restartProcess(app);
      await expectConsistentDatabase(nextApp);

      // Only a kill between a commit and its tone leaves a load unannounced.
      const storedCount = await readLoadCount(nextApp);
      const unannouncedCount = storedCount - getAnnouncedLoadCount(app, mode);
      expect(writes.at(-1) === 'COMMIT' ? [0, 1] : [0]).toContain(
        unannouncedCount,
      );

      await nextApp.vehicle.standStill(3 * SECOND_MS);
      expect(await readLoadCount(nextApp)).toBe(storedCount);

      await nextApp.clock.advanceBy(MINUTE_MS);
      await driveCycles(nextApp, 2);
      const resumedCount = getAnnouncedLoadCount(nextApp, mode);
      expect(resumedCount > 0).toBe(writeLimit < writeCount);
      expect(await readLoadCount(nextApp)).toBe(storedCount + resumedCount);
      await expectConsistentDatabase(nextApp);
      nextApp.sqlDatabase.connection.close();
    }
  },
);
