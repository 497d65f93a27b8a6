import {partition} from 'es-toolkit/array';
import type {AccuracyCase} from '../dev/accuracy/accuracyCase';
import {scoreRecord} from '../dev/accuracy/measureAccuracy';
import {
  LOADS_PER_DAY,
  ORDINARY_DAY,
  SCENARIOS,
  simulateDay,
} from '../dev/accuracy/simulatedDays';
import {OPERATION_MODES, type OperationMode} from '../models/operation';
import {HOUR_MS, MINUTE_MS, SECOND_MS, START_AT} from './builders';
import {
  restartProcess,
  startTestOperation,
  type TestTracker,
} from './createTestTracker';

const SEEDS = [1, 2, 3];
const EXACT_SCORE = {
  expectedCount: LOADS_PER_DAY,
  falseCount: 0,
  missedCount: 0,
};

async function endOperation(app: TestTracker) {
  return app.readRecord(await app.tracker.endOperation());
}

/** Returns the time of a crossing that `mode` counts, halfway through the day. */
function getCrossingTime({visits}: AccuracyCase, mode: OperationMode): number {
  const visit = visits[LOADS_PER_DAY / 2];
  return Number(mode === 'spreading' ? visit?.exitedAt : visit?.enteredAt);
}

describe.each(OPERATION_MODES)('%s', mode => {
  describe.each(SEEDS)(
    'seed %d, with fixes thinned by the sampling profiles',
    seed => {
      test.each(SCENARIOS)('counts exactly: $name', async scenario => {
        const day = simulateDay(scenario, seed);
        const app = await startTestOperation({mode, zone: day.zone});

        await app.locationSource.replaySampledFixes(day.fixes);

        expect(scoreRecord(await endOperation(app), day)).toEqual(EXACT_SCORE);
      });

      test('restores the load of a crossing during a process kill', async () => {
        const day = simulateDay(ORDINARY_DAY, seed);
        const killedAt = getCrossingTime(day, mode) - 20 * SECOND_MS;
        const resumedAt = killedAt + 2 * MINUTE_MS;
        const app = await startTestOperation({mode});
        await app.locationSource.replaySampledFixes(
          day.fixes.filter(({at}) => at < killedAt),
        );

        app.clock.setTime(resumedAt);
        const nextApp = await restartProcess(app);
        await nextApp.locationSource.replaySampledFixes(
          day.fixes.filter(({at}) => at > resumedAt),
        );

        const record = await endOperation(nextApp);
        expect(record.operation.autoCount).toBe(LOADS_PER_DAY - 1);
        expect(scoreRecord(record, day)).toEqual(EXACT_SCORE);
      });
    },
  );

  test('counts exactly when the clock steps back an hour', async () => {
    const {fixes} = simulateDay(ORDINARY_DAY, 1);
    const [earlierFixes, laterFixes] = partition(
      fixes,
      ({at}) => at < START_AT + 70 * MINUTE_MS,
    );
    const app = await startTestOperation({mode});
    await app.locationSource.replaySampledFixes(earlierFixes);

    app.clock.setTime(app.clock.now() - HOUR_MS);
    await app.locationSource.replaySampledFixes(
      laterFixes.map(fix => ({...fix, at: fix.at - HOUR_MS})),
    );

    expect((await endOperation(app)).operation.finalCount).toBe(LOADS_PER_DAY);
  });
});
