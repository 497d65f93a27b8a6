import {setSpanDate, setSpanEnd, setSpanStart, type TimeSpan} from './timeSpan';

function buildSpan(start: string, end: string): TimeSpan {
  return {
    startedAt: Date.parse(`2027-03-${start}+01:00`),
    endedAt: Date.parse(`2027-03-${end}+01:00`),
    utcOffsetMin: 60,
  };
}

const span = buildSpan('17T00:30', '17T10:00');

test('a new date keeps both times of day', () => {
  expect(setSpanDate(span, '2027-03-12')).toEqual(
    buildSpan('12T00:30', '12T10:00'),
  );
});

test('a start before the end keeps the end', () => {
  expect(setSpanStart(span, {hours: 9, minutes: 15})).toEqual(
    buildSpan('17T09:15', '17T10:00'),
  );
});

test('a start after the end keeps the duration', () => {
  expect(setSpanStart(span, {hours: 11, minutes: 0})).toEqual(
    buildSpan('17T11:00', '17T20:30'),
  );
});

test('an end before the start is on the next day', () => {
  expect(setSpanEnd(span, {hours: 0, minutes: 29})).toEqual(
    buildSpan('17T00:30', '18T00:29'),
  );
});

test("an end in the start's minute gives no duration", () => {
  expect(
    setSpanEnd(buildSpan('17T08:00:40', '17T10:00'), {hours: 8, minutes: 0}),
  ).toEqual(buildSpan('17T08:00:40', '17T08:00:40'));
});
