import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildField, MINUTE_MS, SECOND_MS} from '../builders';
import {renderLiveOperation} from './renderApp';
import {driveWithDriveThrough} from './routes';
import {getControl, tap} from './userActions';

const getLiveCount = () => screen.getByTestId('live-count');

test('shows the total quantity and the rate', async () => {
  const app = await renderLiveOperation({
    farmId: 'farm-1',
    fieldId: 'field-1',
    capacity: {amount: 16.5, unit: 'cubic_metre'},
  });

  await app.driveCycles(2);

  expect(screen.getByText('loads · 33 m³ · 2.5 m³/ha')).toBeVisible();
});

test('announces each count to screen readers', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  const app = await renderLiveOperation();

  await app.driveCycles(1);

  expect(announce).toHaveBeenLastCalledWith('1 load');
});

test('a confirmed undo removes the last load', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(2);

  await tap('Undo last count', 'Take it off');

  expect(getLiveCount()).toHaveTextContent('1');
});

test('a cancelled undo keeps the count', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(1);

  await tap('Undo last count', 'Cancel');

  expect(getLiveCount()).toHaveTextContent('1');
});

test('adds a load', async () => {
  await renderLiveOperation();

  await tap('Add a load', 'Add it');

  expect(getLiveCount()).toHaveTextContent('1');
});

test('counts only the trips after a pause has ended', async () => {
  const app = await renderLiveOperation();

  await tap('Pause');
  await app.driveCycles(1);
  await tap('Resume counting');
  await app.driveCycles(1);

  expect(getLiveCount()).toHaveTextContent('1');
});

test('the bar on another tab leads back to the count', async () => {
  const app = await renderLiveOperation();
  await app.driveCycles(1);

  await tap('Farms', 'Counting · 1 load');

  expect(getLiveCount()).toBeVisible();
});

test('keeps the screen awake only while it is shown', async () => {
  const {KeepAwake} = await renderLiveOperation();
  expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();

  await tap('Days');

  expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
});

test('tells the driver about a full disk and keeps counting', async () => {
  const app = await renderLiveOperation();
  app.sqlDatabase.setDiskFull(true);

  await app.driveCycles(2);

  expect(screen.getByText('The count is not saved yet')).toBeVisible();
  expect(getLiveCount()).toHaveTextContent('2');
});

test('tells the driver when no fix arrives', async () => {
  const app = await renderLiveOperation();

  await app.advanceClock(100 * SECOND_MS);

  expect(screen.getByText('No position is coming in')).toBeVisible();
});

test('a zone edit that leaves the vehicle outside is recorded and counts nothing', async () => {
  const app = await renderLiveOperation();
  await app.driveTo(48);

  await tap('More', 'Edit zone');
  fireEvent(screen.getByLabelText('Radius'), 'valueChange', 30);
  await tap('Confirm zone');
  await app.standStill(MINUTE_MS);
  await tap('End Operation', 'Save');

  expect(screen.getByText('Zone changed')).toBeVisible();
  expect(screen.getByLabelText('Loads: 0')).toBeVisible();
});

test('a finding can be accepted while counting', async () => {
  const app = await renderLiveOperation();
  await driveWithDriveThrough(app);

  await tap('1 count to check', 'No, take it off', 'Close');

  expect(getLiveCount()).toHaveTextContent('6');
});

test('repeated stops beside the zone lead to a suggestion that fixes the count', async () => {
  const app = await renderLiveOperation();
  async function loadAt(distanceM: number) {
    await app.driveTo(distanceM);
    await app.standStill(2 * MINUTE_MS);
    await app.driveTo(400);
    await app.standStill(2 * MINUTE_MS);
  }
  for (const distanceM of [30, 30, 30, 30, 55, 55]) {
    await loadAt(distanceM);
  }

  await tap('2 counts to check', 'Use this zone', 'Close');
  await loadAt(55);

  expect(getLiveCount()).toHaveTextContent('5');
});

describe('Next field', () => {
  async function chooseNextField() {
    const fields = [
      buildField(),
      buildField({id: 'field-2', name: 'Mill Meadow'}),
    ];
    const app = await renderLiveOperation(
      {farmId: 'farm-1', fieldId: 'field-1'},
      {fields},
    );
    await app.driveCycles(2);
    await tap('More', 'Next field', 'Field', 'Mill Meadow');
    return app;
  }

  test('requires an answer about the load on board', async () => {
    await chooseNextField();

    expect(getControl('Start next field')).toBeDisabled();
  });

  test('moves the load on board to the next field', async () => {
    await chooseNextField();

    await tap('Mill Meadow', 'Start next field');

    expect(screen.getByLabelText('Final count')).toHaveDisplayValue('1');
    expect(screen.getByText('Counting · 1 load')).toBeVisible();
  });

  test('keeps counting while the finished field is reviewed', async () => {
    const app = await chooseNextField();
    await tap('Long Acre', 'Start next field');

    await app.driveCycles(1);
    await tap('Save');

    expect(getLiveCount()).toHaveTextContent('1');
  });
});
