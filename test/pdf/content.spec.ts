import {expect, test} from '@playwright/test';
import {readFile} from 'node:fs/promises';
import {writeOperationPdf} from '../../dev/pdf/writeOperationPdf';
import {getEventGeoUri} from '../../models/zoneEvent';
import {buildRecord} from '../builders';
import {decodeQrCodes} from './decodeQrCodes';
import {printOperation} from './printPdf';
import {removeWhitespace} from './readPdf';
import {buildSnapshot, LONG_NAME} from './samples';

test('every QR code of a 40-load operation decodes to its event', async ({
  page,
}) => {
  const record = buildRecord(40);
  // Negative coordinates with three integer digits give the longest content.
  const events = record.events.map((event, index) => ({
    ...event,
    lat: -43.512345 + index * 1.234567,
    lon: -172.654321 + index * 4.321987,
  }));

  const {bytes} = await printOperation(page, {...record, events});

  expect(await decodeQrCodes(page, bytes)).toEqual(events.map(getEventGeoUri));
});

for (const name of [
  'Müller & Söhne <Nord>',
  `O'Brien / "Top" field`,
  '</title><!-- {{count}} $t(pdf.page)',
  LONG_NAME,
]) {
  test(`prints the name ${name} intact`, async ({page}) => {
    const snapshot = buildSnapshot({farmName: name, fieldName: name});

    const {text} = await printOperation(page, buildRecord(1, {snapshot}));

    expect(text).toContain(removeWhitespace(`Farm ${name} Field ${name}`));
  });
}

test('an operation across midnight keeps its start date and duration', async ({
  page,
}) => {
  const record = buildRecord(9, {
    startedAt: Date.parse('2027-03-17T22:30+01:00'),
  });

  const {text} = await printOperation(page, record);

  expect(text).toContain(
    removeWhitespace('17 March 2027 22:30 – 01:30 · +1 day (UTC+1)'),
  );
  expect(text).toContain(removeWhitespace('3:00 h Working time'));
  expect(text).toContain(removeWhitespace('00:15:00 · +1 day'));
});

test('an operation across a daylight saving change keeps its offset and duration', async ({
  page,
}) => {
  const record = buildRecord(3, {
    localDate: '2027-03-28',
    startedAt: Date.parse('2027-03-28T01:30+01:00'),
    endedAt: Date.parse('2027-03-28T04:30+02:00'),
  });

  const {text} = await printOperation(page, record);

  expect(text).toContain(
    removeWhitespace('28 March 2027 01:30 – 03:30 (UTC+1)'),
  );
  expect(text).toContain(removeWhitespace('2:00 h Working time'));
});

test('writeOperationPdf writes a file with the QR code of each event', async ({
  page,
}) => {
  const outputPath = test.info().outputPath('operation.pdf');

  await writeOperationPdf(buildRecord(1), outputPath);

  const bytes = await readFile(outputPath);
  expect(await decodeQrCodes(page, bytes)).toEqual([
    'geo:52.843710,8.041600?q=52.843710,8.041600(exit%202027-03-17T08:50:00Z)',
  ]);
});
