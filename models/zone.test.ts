import {destination} from '@turf/destination';
import {getDistanceM} from './zone';

test.each([
  {from: {lat: 52.8431, lon: 8.04127}, distanceM: 50, bearingDegrees: 37},
  {from: {lat: -36.5, lon: 145.2}, distanceM: 5_000, bearingDegrees: 200},
  {from: {lat: -16.8, lon: 179.9999}, distanceM: 80, bearingDegrees: 90},
])(
  'agrees with Turf at $distanceM m from $from',
  ({from, distanceM, bearingDegrees}) => {
    const point = destination([from.lon, from.lat], distanceM, bearingDegrees, {
      units: 'meters',
    });
    const [lon, lat] = point.geometry.coordinates as [number, number];

    expect(getDistanceM(from, {lat, lon})).toBeCloseTo(distanceM, 4);
  },
);

test('measures the short way across the antimeridian', () => {
  expect(
    getDistanceM({lat: 0, lon: 179.9995}, {lat: 0, lon: -179.9995}),
  ).toBeCloseTo(111.2, 1);
});
