import {buildCorrection, buildZoneEvent} from '../test/builders';
import {listLoads} from './loads';

const first = buildZoneEvent({at: 100});
const second = buildZoneEvent({at: 300});
const removal = buildCorrection({type: 'remove', zoneEventId: first.id});

test('ignores uncounted events', () => {
  expect(
    listLoads([buildZoneEvent({counted: false, countNo: null})], []),
  ).toEqual([]);
});

test('renumbers the loads after a removal', () => {
  expect(listLoads([first, second], [removal])).toMatchObject([
    {loadNumber: 1, event: second},
  ]);
});

test('ignores revoked corrections', () => {
  const corrections = [
    {...removal, revokedAt: 1},
    buildCorrection({revokedAt: 1}),
  ];

  expect(listLoads([first], corrections)).toMatchObject([{event: first}]);
});

test('orders added loads by time, with unknown times last', () => {
  const corrections = [
    buildCorrection({loadAt: null}),
    buildCorrection({loadAt: 200}),
  ];

  expect(listLoads([first, second], corrections).map(load => load.at)).toEqual([
    100,
    200,
    300,
    null,
  ]);
});
