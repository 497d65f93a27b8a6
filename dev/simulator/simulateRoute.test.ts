import {OPERATION_MODES} from '../../models/operation';
import {START_AT, ZONE} from '../../test/builders';
import {processFixes} from '../../test/processFixes';
import type {RouteOptions} from './routeOptions';
import {simulateRoute} from './simulateRoute';

const OPTIONS: RouteOptions = {
  seed: 1,
  zone: ZONE,
  mode: 'spreading',
  startAt: START_AT,
  loadCount: 2,
};

test('the same seed gives the same route', () => {
  expect(simulateRoute(OPTIONS)).toEqual(simulateRoute(OPTIONS));
});

test('another seed gives other visit times', () => {
  expect(simulateRoute({...OPTIONS, seed: 2}).visits).not.toEqual(
    simulateRoute(OPTIONS).visits,
  );
});

test('no fix is rejected', () => {
  const {rejections} = processFixes(simulateRoute(OPTIONS).fixes);

  expect(new Set(rejections)).toEqual(new Set([null]));
});

test.each(OPERATION_MODES)('a %s route has loadCount counts', mode => {
  const {fixes} = simulateRoute({...OPTIONS, mode});

  expect(processFixes(fixes, {mode}).countTimes).toHaveLength(2);
});
