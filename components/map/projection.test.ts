import {getDistanceM, getZoneCenter} from '../../models/zone';
import {ZONE} from '../../test/builders';
import {buildFix} from '../../test/fixBuilders';
import {
  fitCamera,
  getGridStepM,
  projectCoordinates,
  unprojectPoint,
} from './projection';
import {getLiveViewport} from './viewports';

const camera = {center: getZoneCenter(ZONE), metresPerPoint: 2};

test('draws north upwards and to scale', () => {
  expect(projectCoordinates(buildFix(100), camera).y).toBeCloseTo(-50);
});

test('agrees with the haversine distance', () => {
  expect(
    getDistanceM(camera.center, unprojectPoint({x: 30, y: 40}, camera)),
  ).toBeCloseTo(100);
});

test.each([
  [0.6, 25],
  [1, 50],
  [2, 100],
  [30, 2_000],
])(
  'at %d m per point the grid step is %d m',
  (metresPerPoint, expectedStepM) => {
    expect(getGridStepM({...camera, metresPerPoint})).toBe(expectedStepM);
  },
);

test('the live viewport contains a distant driver and the far edge of the zone', () => {
  const liveCamera = fitCamera(getLiveViewport(ZONE, buildFix(5_000)), {
    width: 320,
    height: 120,
  });

  expect(projectCoordinates(buildFix(5_000), liveCamera).y).toBeGreaterThan(
    -60,
  );
  expect(
    projectCoordinates(buildFix(-ZONE.radiusM), liveCamera).y,
  ).toBeLessThan(60);
});
