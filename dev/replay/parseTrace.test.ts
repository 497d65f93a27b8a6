import {parseTrace} from './parseTrace';

const HEADER = 'timestampMs,lat,lon,accuracyM,speedMs';
const ROW = '1805273100000,-33.5,-70.25,4,1.5';
const FIX = {
  at: 1805273100000,
  lat: -33.5,
  lon: -70.25,
  accuracyM: 4,
  speedMs: 1.5,
};

test.each([
  ['a plain file', `${HEADER}\n${ROW}\n`],
  ['a BOM, CRLF and empty rows', `\uFEFF${HEADER}\r\n\r\n${ROW}\r\n,,,,\r\n`],
  [
    'reordered and extra columns',
    'lon,rejected,lat,speedMs,accuracyM,timestampMs\n-70.25,jump,-33.5,1.5,4,1805273100000',
  ],
])('reads %s', (_name, csvText) => {
  expect(parseTrace(csvText)).toEqual([FIX]);
});

test('reads an empty accuracy as 5 and an empty speed as unknown', () => {
  expect(parseTrace(`${HEADER}\n0,52,8,,`)).toMatchObject([
    {accuracyM: 5, speedMs: null},
  ]);
});

test('keeps faulty measurements for the counting rules to reject', () => {
  expect(parseTrace(`${HEADER}\n0,NaN,200,-1,`)).toMatchObject([
    {lat: NaN, lon: 200, accuracyM: -1},
  ]);
});

test.each([
  ['1805273101000,,8,4,0', 'line 4: lat must be a number'],
  ['1805273101000,52,0x8,4,0', 'line 4: lon must be a number'],
  ['1805273101000,52,5,8,4,0', 'line 4: the row must have 5 cells'],
  ['1805273101,52,8,4,0', 'line 4: timestampMs must be whole milliseconds'],
  ['1.80527E+12,52,8,4,0', 'line 4: timestampMs must be whole milliseconds'],
  ['"1805273101000,52,8,4,0', 'line 4: Quoted field unterminated'],
])('names the line of the malformed row %s', (row, message) => {
  expect(() => parseTrace(`${HEADER}\n${ROW}\n\n${row}`)).toThrow(message);
});

test.each([
  ['', 'line 1: the comma-separated header must name timestampMs'],
  ['timestampMs,lat,accuracyM,speedMs', 'header must name lon'],
  [HEADER, 'line 2: a row must follow the header'],
])('rejects the file %j', (csvText, message) => {
  expect(() => parseTrace(csvText)).toThrow(message);
});
