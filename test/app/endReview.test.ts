import {screen} from '@testing-library/react-native';
import type {PlausibilityWarning} from '../../models/plausibility';
import {buildRecord, HOUR_MS, MINUTE_MS, START_AT} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {driveWithDriveThrough} from './routes';
import {doubleTap, getControl, tap, typeText} from './userActions';

/** Opens End Review of an unsaved operation with three loads. */
async function openReview(overrides: Parameters<typeof buildRecord>[1] = {}) {
  const app = await renderApp({
    records: [buildRecord(3, {savedAt: null, ...overrides})],
  });
  await tap('Check and save');
  return app;
}

test.each<[PlausibilityWarning, RegExp]>([
  [{code: 'zero_counts'}, /counted no exit/],
  [
    {code: 'short_intervals', averageIntervalMs: 2 * MINUTE_MS},
    /only 2 min on average/,
  ],
  [{code: 'watchdog_restarts', restartCount: 4}, /restarted 4 times/],
  [{code: 'rejected_fixes', rejectedRatio: 0.25}, /25% of the positions/],
  [{code: 'side_mismatch', lastSide: 'inside'}, /Ended inside the zone/],
])('explains the warning %j', async (warning, expectedText) => {
  await openReview({warnings: [warning]});

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('saves a typed count with its trimmed reason', async () => {
  const app = await openReview();

  await typeText('Final count', ' 5 ');
  await typeText(/^Reason/, ' Late start ');
  await tap('Save');

  expect(screen.getByText('Corrected from 3 to 5')).toBeVisible();
  expect(await app.readOperations()).toMatchObject([
    {autoCount: 3, finalCount: 5, correctionReason: 'Late start'},
  ]);
});

test('a chip supplies the reason', async () => {
  const app = await openReview();

  await tap('One load fewer', 'Went for diesel', 'Save');

  expect(await app.readOperations()).toMatchObject([
    {finalCount: 2, correctionReason: 'Went for diesel'},
  ]);
});

test('a reason of two characters after trimming blocks Save', async () => {
  await openReview();

  await tap('One load more');
  await typeText(/^Reason/, ' ok ');

  expect(getControl('Save')).toBeDisabled();
});

test.each(['', '2.5', '-1', '1000', 'ten'])(
  'the count "%s" gets a message and blocks Save',
  async text => {
    await openReview();

    await typeText('Final count', text);

    expect(
      screen.getByText('Enter a whole number from 0 to 999.'),
    ).toBeVisible();
    expect(getControl('Save')).toBeDisabled();
  },
);

test('a double tap on Save writes once', async () => {
  const app = await openReview();
  const runTransaction = jest.spyOn(app.runtime.database, 'runTransaction');

  await doubleTap('Save');

  expect(runTransaction).toHaveBeenCalledTimes(1);
});

test('a failed Save is reported and keeps the input', async () => {
  const app = await openReview();
  await tap('One load more', 'GPS missed a load');
  app.sqlDatabase.setDiskFull(true);

  await tap('Save');

  expect(screen.getByText('Not saved')).toBeVisible();
  expect(screen.getByLabelText('Final count')).toHaveDisplayValue('4');
});

test('a forgotten end can be moved to the last event', async () => {
  const app = await openReview({endedAt: START_AT + 9 * HOUR_MS});

  await tap('End it at the last event, 10:30', 'Save');

  expect(await app.readOperations()).toMatchObject([
    {endedAt: START_AT + 45 * MINUTE_MS},
  ]);
});

test('"Continue counting" undoes an accidental end', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(1);

  await tap('End Operation', 'Continue counting');
  await app.driveCycles(1);

  expect(screen.getByTestId('live-count')).toHaveTextContent('2');
});

test('"Continue counting" is not offered after the first Save', async () => {
  await openReview();

  await tap('Save', 'Edit count');

  expect(screen.queryByText('Continue counting')).toBeNull();
});

test('a billed operation is no longer offered for checking', async () => {
  await renderApp({
    records: [buildRecord(3, {savedAt: null, billedAt: START_AT})],
  });

  expect(screen.queryByText('Not checked yet')).toBeNull();
});

describe('with a drive-through', () => {
  beforeEach(async () => {
    await driveWithDriveThrough(await renderLiveOperation());
    await tap('End Operation');
  });

  test('saving untouched removes the false count and records why', async () => {
    await tap('Save');

    expect(screen.getByText('Corrected from 7 to 6')).toBeVisible();
    expect(screen.getAllByText(/drove through the zone/)[0]).toBeVisible();
  });

  test('a reversed finding stays in the record', async () => {
    await tap('It was a load: count it', 'Save');

    expect(screen.getByText('Noticed, but not changed')).toBeVisible();
    expect(screen.getByText(/drove through the zone/)).toBeVisible();
  });

  test('one tap reverses the finding', async () => {
    await tap('It was a load: count it', 'Save');

    expect(screen.getByLabelText('Loads: 7')).toBeVisible();
  });
});
