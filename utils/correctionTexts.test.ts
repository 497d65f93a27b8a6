import {correctionSchema, type Correction} from '../models/correction';
import {
  buildCorrection,
  buildLocalization,
  GERMAN_LOCALE,
  MINUTE_MS,
  START_AT,
} from '../test/builders';
import {
  describeCorrection,
  formatCorrectionCause,
  summarizeCorrections,
} from './correctionTexts';

const UTC_OFFSET_MIN = 60;
const english = buildLocalization();
const german = buildLocalization(GERMAN_LOCALE);

function buildDescription(
  overrides: Partial<Correction>,
  localization = english,
) {
  const correction = buildCorrection({
    cause: 'drive_through',
    loadAt: START_AT,
    evidence: {durationMs: 2_000, typicalDurationMs: 5 * MINUTE_MS},
    ...overrides,
  });
  return describeCorrection(correction, UTC_OFFSET_MIN, localization);
}

describe('describeCorrection', () => {
  test('states the evidence in English', () => {
    expect(buildDescription({})).toBe(
      'At 09:45 the vehicle drove through the zone without stopping; a stop usually takes 5 min.',
    );
  });

  test('states the evidence in German', () => {
    expect(buildDescription({}, german)).toBe(
      'Um 09:45 fuhr das Fahrzeug ohne Halt durch die Zone; ein Halt dauert sonst 5 min.',
    );
  });

  test('omits the comparison without a typical duration', () => {
    const evidence = {durationMs: 25 * MINUTE_MS, typicalDurationMs: null};

    expect(buildDescription({cause: 'tracking_gap', evidence})).toBe(
      'Around 09:45 there was no GPS for 25 min, long enough to miss a load.',
    );
  });

  test.each(['Phone left in the yard', '{{sentence}} $t(common.save) $& <b>'])(
    'appends the note %p unchanged',
    note => {
      expect(buildDescription({cause: 'count_edit', note})).toBe(
        `A load was added by hand. Reason: ${note}`,
      );
    },
  );

  describe.each([english, german])('in $language', localization => {
    test.each(correctionSchema.shape.cause.options)(
      'gives a complete sentence for %s',
      cause => {
        expect(buildDescription({cause}, localization)).toMatch(
          /^[A-Z][^{}_]+\.$/,
        );
      },
    );
  });
});

test.each([
  [null, 'Added by the driver'],
  ['Half load', 'Half load'],
])('formatCorrectionCause with note %p gives %p', (note, expected) => {
  expect(formatCorrectionCause(buildCorrection({note}), english.t)).toBe(
    expected,
  );
});

describe('summarizeCorrections', () => {
  test('lists each reason once', () => {
    const corrections = [
      buildCorrection(),
      buildCorrection(),
      buildCorrection({note: 'Half load'}),
    ];

    expect(summarizeCorrections(corrections, english.t)).toBe(
      'Added by the driver; Half load',
    );
  });

  test('keeps only the note of a revoked correction', () => {
    const corrections = [
      buildCorrection({revokedAt: START_AT}),
      buildCorrection({revokedAt: START_AT, note: 'Left empty'}),
    ];

    expect(summarizeCorrections(corrections, english.t)).toBe('Left empty');
  });
});
