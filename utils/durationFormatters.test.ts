import {HOUR_MS, MINUTE_MS} from '../test/builders';
import {
  formatDuration,
  formatElapsedTime,
  formatHours,
} from './durationFormatters';

test.each([
  [15_000, '15 s'],
  [59_600, '1 min'],
  [21 * MINUTE_MS, '21 min'],
  [59.6 * MINUTE_MS, '1:00 h'],
])('formatDuration formats %d ms as %s', (durationMs, expected) => {
  expect(formatDuration(durationMs)).toBe(expected);
});

test('formatHours does not wrap at 24 hours', () => {
  expect(formatHours(131 * HOUR_MS + 5 * MINUTE_MS)).toBe('131:05 h');
});

test.each([
  [4 * HOUR_MS + 51 * MINUTE_MS + 8_900, '4:51:08'],
  [-HOUR_MS, '0:00:00'],
])('formatElapsedTime formats %d ms as %s', (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
