import {act, fireEvent, screen} from '@testing-library/react-native';
import {getDistanceM, getZoneCenter} from '../../models/zone';
import {selectLiveOperation} from '../../redux/slices/liveSlice';
import {
  buildRecord,
  buildVehicle,
  HOUR_MS,
  SECOND_MS,
  START_AT,
  ZONE,
} from '../builders';
import {buildFix} from '../fixBuilders';
import {
  FakeSatelliteMap,
  getSatelliteMapProps,
  installSatelliteMap,
} from './FakeSatelliteMap';
import {renderApp, type TestApp} from './renderApp';
import {doubleTap, getControl, setAppState, tap, typeText} from './userActions';

const PREVIOUS_RECORD = buildRecord(3, {
  startedAt: START_AT - 2 * HOUR_MS,
  material: 'Digestate',
  driverName: 'Sam',
});

async function openSetup(options?: Parameters<typeof renderApp>[0]) {
  const app = await renderApp(options);
  await tap('Start Operation');
  await app.standStill(SECOND_MS);
  return app;
}

function getLiveOperation({runtime}: TestApp) {
  return selectLiveOperation(runtime.store.getState())!;
}

function dragGridSouth(distancePoints: number) {
  const grid = screen.getByTestId('grid-map');
  fireEvent(grid, 'responderGrant', {nativeEvent: {pageX: 0, pageY: 0}});
  fireEvent(grid, 'responderMove', {
    nativeEvent: {pageX: 0, pageY: distancePoints},
  });
}

describe('Confirm zone', () => {
  test('is disabled before the first fix', async () => {
    await renderApp();

    await tap('Start Operation');

    expect(getControl('Confirm zone')).toBeDisabled();
  });

  test('is disabled while the accuracy is worse than 50 m', async () => {
    const app = await openSetup();

    await app.replayFixes([
      buildFix(0, {accuracyM: 51, at: app.clock.now() + SECOND_MS}),
    ]);

    expect(getControl('Confirm zone')).toBeDisabled();
  });

  test('starts one operation on a double tap', async () => {
    const app = await openSetup();
    const startOperation = jest.spyOn(app.runtime.tracker, 'startOperation');

    await doubleTap('Confirm zone');

    expect(startOperation).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('live-count')).toBeVisible();
  });

  test('reports a failed start and stays on the setup', async () => {
    const app = await openSetup();
    app.sqlDatabase.setDiskFull(true);

    await tap('Confirm zone');

    expect(screen.getByText('Counting has not started')).toBeVisible();
    expect(screen.getByText('Set the zone')).toBeVisible();
  });
});

describe('map', () => {
  test('dragging the grid by the drawn radius moves the centre by the radius', async () => {
    const app = await openSetup();

    dragGridSouth(Number(screen.getByTestId('zone-circle').props.r));
    await tap('Confirm zone');

    const {zone} = getLiveOperation(app);
    expect(getDistanceM(getZoneCenter(zone), buildFix(60))).toBeLessThan(0.1);
  });

  test('says so when the zone no longer contains the driver', async () => {
    await openSetup();

    dragGridSouth(100);

    expect(screen.getByText(/You are outside the zone/)).toBeVisible();
  });

  test('replaces the grid once the imagery has loaded', async () => {
    await openSetup({prepareDevice: installSatelliteMap});

    await act(async () => getSatelliteMapProps().onLoad());

    expect(screen.queryByTestId('grid-map')).toBeNull();
  });

  test('switches from the imagery to the grid on request', async () => {
    await openSetup({prepareDevice: installSatelliteMap});
    await act(async () => getSatelliteMapProps().onLoad());

    await tap('Satellite');

    expect(screen.getByTestId('grid-map')).toBeVisible();
    expect(screen.UNSAFE_queryByType(FakeSatelliteMap)).toBeNull();
  });
});

describe('location', () => {
  test('stops when the setup is closed', async () => {
    const app = await openSetup();

    await tap('Back');

    expect(app.locationSource.request).toBeNull();
  });

  test('stops when the setup goes to the background', async () => {
    const app = await openSetup();

    await setAppState('background');

    expect(app.locationSource.request).toBeNull();
  });

  test('stops on Operate after one fix has located the last zone', async () => {
    const app = await renderApp({records: [PREVIOUS_RECORD]});

    await app.standStill(SECOND_MS);

    expect(screen.getByText(/you are here/)).toBeVisible();
    expect(app.locationSource.request).toBeNull();
  });
});

describe('details', () => {
  test('a farm and a field can be created without leaving the setup', async () => {
    const app = await openSetup({farms: []});

    await tap('Farm');
    await typeText('Farm name', 'Hollow Lane');
    await tap('Done', 'Field');
    await typeText('Field name', 'Top Field');
    await typeText('Area', '4,5');
    await tap('Done', 'Confirm zone');

    expect(getLiveOperation(app).record.operation.snapshot).toMatchObject({
      farmName: 'Hollow Lane',
      fieldName: 'Top Field',
      areaHa: 4.5,
    });
  });

  test('choosing a field also chooses its farm', async () => {
    await openSetup();

    await tap('Field', 'Long Acre');

    expect(screen.getByText('Oakridge Farm')).toBeVisible();
  });

  test('a forage wagon starts in harvesting mode', async () => {
    await openSetup({vehicles: [buildVehicle({type: 'forage_wagon'})]});

    expect(getControl('Harvesting')).toBeChecked();
  });

  test('a target rate becomes loads to go', async () => {
    await openSetup({
      vehicles: [buildVehicle({capacity: {amount: 18.5, unit: 'cubic_metre'}})],
    });

    await tap('Field', 'Long Acre', 'Target', 'Rate');
    await typeText('Rate', '25');
    await tap('Done', 'Confirm zone');

    // 25 m³/ha × 13.2 ha ÷ 18.5 m³ = 17.8 loads.
    expect(screen.getByLabelText('Loads to go: 18')).toBeVisible();
  });
});

describe('after an earlier operation', () => {
  test('the setup offers its zone when the driver stands in it', async () => {
    const app = await openSetup({records: [PREVIOUS_RECORD]});

    await tap('Use the last zone here', 'Confirm zone');

    expect(getLiveOperation(app).zone).toEqual(ZONE);
  });

  test('"Same job again" does not name a deleted field', async () => {
    await renderApp({records: [buildRecord(3, {fieldId: null})]});

    expect(screen.getByText('Oakridge Farm')).toBeVisible();
    expect(screen.queryByText(/Long Acre/)).toBeNull();
  });

  test('"Same job again" starts counting in two taps', async () => {
    const app = await renderApp({records: [PREVIOUS_RECORD]});

    await tap('Long Acre · Oakridge Farm', 'Start counting');

    expect(getLiveOperation(app).record.operation).toMatchObject({
      fieldId: 'field-1',
      zone: ZONE,
      material: 'Digestate',
      driverName: 'Sam',
      finalCount: 0,
    });
  });
});
