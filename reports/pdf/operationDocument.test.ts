import type {OperationRecord} from '../../models/operationRecord';
import {
  buildLocalization,
  buildRecord,
  buildZoneEvent,
  GERMAN_LOCALE,
  HOUR_MS,
  MINUTE_MS,
  START_AT,
} from '../../test/builders';
import {getDocumentText} from '../../test/pdf/documentText';
import {
  addCorrections,
  buildCorrectedRecord,
  buildManualRecord,
  buildRemoval,
  BUSINESS,
} from '../../test/pdf/samples';
import {createOperationDocument} from './operationDocument';

const UNCOUNTED = {counted: false, countNo: null};

function getText(record: OperationRecord, localization = buildLocalization()) {
  return getDocumentText(
    createOperationDocument(record, BUSINESS, localization),
  );
}

test.each([
  ['the business', 'Brookfield Contracting 4 Mill Road Brookfield BR1 2CD'],
  [
    'the names',
    'Farm Oakridge Farm Field Long Acre 13.2 ha Vehicle Zunhammer SKE 18.5 AB-123',
  ],
  [
    'the material and driver',
    'Material Cattle slurry Per load 18.5 m³ Driver Tom Hale',
  ],
  [
    'the totals',
    '15 Loads 277.5 m³ Quantity 21 m³/ha Rate 4:30 h Working time',
  ],
  ['both counts', '14 counted by GPS, corrected to 15.'],
  ['an applied finding', '1 taken off At 10:30 the vehicle drove through'],
  ['a typed reason', 'Reason: First load left before I started'],
  ['a warning', 'GPS dropped out several times'],
  [
    'a removed count with its cause',
    '10:30:00 52.84371, 8.04160 Count taken off Drove through',
  ],
  ['a pause', 'Pause · 10:52 – 11:02 10 min'],
  [
    'a zone change',
    'Zone changed · 11:15 From 52.84310, 8.04127 (radius 80 m) to',
  ],
  ['an added load', '6 Added · 11:37'],
])('shows %s', async (_, expected) => {
  expect(await getText(buildCorrectedRecord())).toContain(expected);
});

test('uses German words and numbers', async () => {
  const text = await getText(
    buildCorrectedRecord(),
    buildLocalization(GERMAN_LOCALE),
  );

  expect(text).toContain('15 Fuhren 277,5 m³ Menge');
});

test('omits the quantity and rate without a capacity', async () => {
  expect(await getText(buildRecord(1))).toContain('1 Load 0:20 h Working time');
});

test('states that no event was recorded', async () => {
  expect(await getText(buildRecord(0))).toContain('No entry into the zone');
});

test('marks an operation that was entered by hand and claims no GPS count', async () => {
  const text = await getText(buildManualRecord(12));

  expect(text).toContain('Entered by hand');
  expect(text).not.toContain('corrected to');
});

test('states identical corrections once', async () => {
  const correction = {cause: 'count_edit', note: 'Flat battery'} as const;

  const text = await getText(
    addCorrections(buildRecord(1), [correction, correction]),
  );

  expect(text).toContain('2 added A load');
  expect(text.match(/Flat battery/g)).toHaveLength(1);
});

test('marks a revoked correction as reversed', async () => {
  const record = buildRecord(1);
  const removal = {...buildRemoval(record, 1), revokedAt: START_AT};

  expect(await getText(addCorrections(record, [removal]))).toContain(
    'Reversed: 1 counted The driver took off',
  );
});

test('shows a finding that nobody answered as not changed', async () => {
  const record = buildRecord(5, {endedAt: START_AT + 4 * HOUR_MS});
  const gap = {
    id: 'gap-1',
    operationId: record.operation.id,
    startedAt: START_AT + 2 * HOUR_MS,
    endedAt: START_AT + 3 * HOUR_MS,
    displacementM: 2_000,
  };

  expect(await getText({...record, gaps: [gap]})).toMatch(
    /Not changed Around \S+ there was no GPS/,
  );
});

test('explains a crossing during a pause', async () => {
  const record = buildRecord(0);
  const events = [buildZoneEvent({...UNCOUNTED, at: START_AT + MINUTE_MS})];
  const pause = {
    id: 'pause-1',
    operationId: record.operation.id,
    startedAt: START_AT,
    endedAt: START_AT + 2 * MINUTE_MS,
  };

  expect(await getText({...record, events, pauses: [pause]})).toContain(
    'Not counted: pause',
  );
});

test('does not mark the exits of a harvest as uncounted', async () => {
  const events = [buildZoneEvent(UNCOUNTED)];

  const text = await getText({...buildRecord(0, {mode: 'harvesting'}), events});

  expect(text).not.toContain('Not counted');
});

test('tells a missing event from a start or end in the zone', async () => {
  const events = [
    buildZoneEvent(),
    buildZoneEvent(),
    buildZoneEvent({...UNCOUNTED, type: 'enter'}),
  ];

  expect(await getText({...buildRecord(0), events})).toMatch(
    /Started in the zone.*Not recorded.*Ended in the zone 20 min/,
  );
});

test('shows no time in the zone if the clock stepped back', async () => {
  const events = [
    buildZoneEvent({...UNCOUNTED, type: 'enter'}),
    buildZoneEvent({at: START_AT - HOUR_MS}),
  ];

  expect(await getText({...buildRecord(0), events})).toContain(
    '08:45:00 52.84371, 8.04160 –',
  );
});
