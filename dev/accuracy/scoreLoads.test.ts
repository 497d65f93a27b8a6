import {MINUTE_MS} from '../../test/builders';
import {scoreLoads} from './scoreLoads';

const LABELS = {
  visits: [
    {enteredAt: null, exitedAt: 5 * MINUTE_MS},
    {enteredAt: 20 * MINUTE_MS, exitedAt: 25 * MINUTE_MS},
  ],
  driveThroughs: [{enteredAt: 15 * MINUTE_MS, exitedAt: 16 * MINUTE_MS}],
};

test.each([
  ['one load per visit', [5, 25], 0, 0],
  ['a second load at a visit', [5, 22, 25], 1, 0],
  ['a load at a drive-through', [5, 16], 1, 1],
  ['a load 15 minutes after a visit', [5, 40], 0, 0],
  ['a load 16 minutes after a visit', [5, 41], 1, 1],
])('scores %s', (_name, loadMinutes, falseCount, missedCount) => {
  const loadTimes = loadMinutes.map(minute => minute * MINUTE_MS);

  expect(scoreLoads(loadTimes, LABELS, 'spreading')).toEqual({
    expectedCount: 2,
    falseCount,
    missedCount,
  });
});

test('harvesting expects no load at a visit without an entry', () => {
  expect(scoreLoads([MINUTE_MS, 20 * MINUTE_MS], LABELS, 'harvesting')).toEqual(
    {expectedCount: 1, falseCount: 1, missedCount: 0},
  );
});
