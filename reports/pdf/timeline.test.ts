import fc from 'fast-check';
import {
  buildRecord,
  buildZoneEvent,
  MINUTE_MS,
  START_AT,
} from '../../test/builders';
import {addCorrections, buildRemoval} from '../../test/pdf/samples';
import {listTimelineItems} from './timeline';

test('pairs each entry with the exit that follows it', () => {
  expect(listTimelineItems(buildRecord(2))).toMatchObject([
    {loadNumber: 1, events: [{type: 'exit'}]},
    {loadNumber: 2, events: [{type: 'enter'}, {type: 'exit'}]},
  ]);
});

test('numbers a pair by its entry when that is the counted event', () => {
  const events = [
    buildZoneEvent({type: 'enter'}),
    buildZoneEvent({counted: false, countNo: null, at: START_AT + MINUTE_MS}),
  ];

  expect(listTimelineItems({...buildRecord(0), events})).toMatchObject([
    {loadNumber: 1, events},
  ]);
});

test('renumbers the loads after a removed count', () => {
  const record = buildRecord(3);

  const items = listTimelineItems(
    addCorrections(record, [buildRemoval(record, 2)]),
  );

  expect(items).toMatchObject([
    {loadNumber: 1},
    {loadNumber: null, removal: {cause: 'undo'}},
    {loadNumber: 2},
  ]);
});

test('ignores a revoked removal', () => {
  const record = buildRecord(1);
  const removal = {...buildRemoval(record, 1), revokedAt: START_AT};

  expect(listTimelineItems(addCorrections(record, [removal]))).toMatchObject([
    {loadNumber: 1, removal: null},
  ]);
});

test('inserts an added load at its time', () => {
  const record = addCorrections(buildRecord(2), [
    {loadAt: START_AT + 10 * MINUTE_MS},
  ]);

  expect(listTimelineItems(record)).toMatchObject([
    {loadNumber: 1},
    {firstLoadNumber: 2, loadCount: 1},
    {loadNumber: 3},
  ]);
});

test('merges added loads without a time into the last item', () => {
  const record = addCorrections(buildRecord(1), [{}, {}, {}]);

  expect(listTimelineItems(record)).toMatchObject([
    {loadNumber: 1},
    {firstLoadNumber: 2, loadCount: 3},
  ]);
});

test('lists each event once, in a free cell, for any sequence of types', () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom('enter', 'exit')), types => {
      const events = types.map((type, index) =>
        buildZoneEvent({type, at: START_AT + index}),
      );

      const rows = listTimelineItems({...buildRecord(0), events}).map(item =>
        item.type === 'crossings' ? item.events : [],
      );

      expect(rows.flat()).toEqual(events);
      for (const row of rows) {
        expect(row.map(event => event.type).join()).toMatch(
          /^(enter|exit|enter,exit)$/,
        );
      }
    }),
  );
});
