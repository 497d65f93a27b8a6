import {OPERATION_MODES} from '../../models/operation';
import {START_AT, ZONE} from '../../test/builders';
import {buildFixes} from '../../test/fixBuilders';
import {simulateRoute} from '../simulator/simulateRoute';
import {replayTrace} from './replayTrace';
import {summarizeReplay} from './summarizeReplay';

test.each(OPERATION_MODES)(
  'saves a simulated %s route from its first fix to its last',
  async mode => {
    const {fixes} = simulateRoute({
      seed: 1,
      zone: ZONE,
      mode,
      startAt: START_AT,
      loadCount: 3,
    });

    const {operation} = await replayTrace({fixes, zone: ZONE, mode});

    expect(operation).toMatchObject({
      finalCount: 3,
      receivedFixCount: fixes.length,
      startedAt: fixes[0]?.at,
      savedAt: fixes.at(-1)?.at,
    });
  },
);

test('summarizes a replay in the documented JSON format', async () => {
  const fixes = buildFixes([0, 10, 2_000, 40, 70, 80]);

  const record = await replayTrace({fixes, zone: ZONE, mode: 'spreading'});

  expect(summarizeReplay(record)).toEqual({
    autoCount: 1,
    finalCount: 1,
    loadTimestamps: [fixes.at(-1)?.at],
    rejectedFixCount: 1,
    watchdogRestarts: 0,
    warnings: [],
  });
});
