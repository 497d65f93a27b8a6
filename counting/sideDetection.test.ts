import {classifySide} from './sideDetection';

test.each([
  [50, 40, 'inside'],
  [50, 40.01, null],
  [50, 59.99, null],
  [50, 60, 'outside'],
  [100, 85, 'inside'],
  [100, 85.01, null],
  [100, 114.99, null],
  [100, 115, 'outside'],
])('with radiusM %d, distanceM %d is %s', (radiusM, distanceM, expected) => {
  expect(classifySide(distanceM, radiusM)).toBe(expected);
});
