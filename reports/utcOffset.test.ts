import {formatUtcOffset} from './utcOffset';

test.each([
  [0, 'UTC'],
  [60, 'UTC+1'],
  [-210, 'UTC-3:30'],
  [765, 'UTC+12:45'],
])('formats %i minutes as %s', (utcOffsetMin, expected) => {
  expect(formatUtcOffset(utcOffsetMin)).toBe(expected);
});
