import type {PlausibilityWarning} from '../models/plausibility';
import {buildLocalization, GERMAN_LOCALE} from '../test/builders';
import {describeWarning} from './warningTexts';

const english = buildLocalization();
const german = buildLocalization(GERMAN_LOCALE);

test.each<[PlausibilityWarning, string, string]>([
  [{code: 'zero_counts'}, 'no exit', 'keine Ausfahrt'],
  [{code: 'short_intervals', averageIntervalMs: 125_000}, '2 min', '2 min'],
  [{code: 'watchdog_restarts', restartCount: 4}, '4 times', '4-mal'],
  [{code: 'rejected_fixes', rejectedRatio: 0.314}, '31%', '31 %'],
  [{code: 'side_mismatch', lastSide: 'inside'}, 'leaves', 'Ausfahrt'],
])(
  'gives the reason for %j in each language',
  (warning, englishText, germanText) => {
    expect(describeWarning(warning, 'spreading', english).message).toContain(
      englishText,
    );
    expect(describeWarning(warning, 'spreading', german).message).toContain(
      germanText,
    );
  },
);

test('explains a side mismatch by the entry rule when harvesting', () => {
  const warning = {code: 'side_mismatch', lastSide: 'outside'} as const;

  const {title, message} = describeWarning(warning, 'harvesting', english);

  expect(title).toBe('Ended outside the zone');
  expect(message).toContain('when the vehicle enters the zone');
});
