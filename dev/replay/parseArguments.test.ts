import {parseArguments} from './parseArguments';

const ARGUMENTS = [
  'trace.csv',
  '--center=-33.5,-70.25',
  '--radius=60',
  '--mode=harvesting',
];

test('reads a southern and western centre', () => {
  expect(parseArguments([...ARGUMENTS, '--json', '--pdf=out.pdf'])).toEqual({
    tracePath: 'trace.csv',
    zone: {centerLat: -33.5, centerLon: -70.25, radiusM: 60},
    mode: 'harvesting',
    isJson: true,
    pdfPath: 'out.pdf',
  });
});

test.each([
  ['--center=52.8,', '--center'],
  ['--center=91,8', '--center'],
  ['--center=52,8,8,04', '--center'],
  ['--radius=29', '--radius'],
  ['--radius=60m', '--radius'],
  ['--mode=mowing', '--mode'],
  ['--pdf=', '--pdf'],
  ['--speed=2', '--speed'],
  ['second.csv', 'TRACE.csv'],
])('names the option of the malformed argument %s', (argument, option) => {
  expect(() => parseArguments([...ARGUMENTS, argument])).toThrow(option);
});

test('names a missing option', () => {
  expect(() => parseArguments(ARGUMENTS.slice(0, -1))).toThrow('--mode');
});
