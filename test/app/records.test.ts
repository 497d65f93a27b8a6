import {fireEvent, screen} from '@testing-library/react-native';
import {range} from 'es-toolkit/math';
import {SectionList} from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import {shiftLocalDate} from '../../models/localDate';
import {buildRecord, HOUR_MS, START_AT} from '../builders';
import {renderApp, renderLiveOperation} from './renderApp';
import {
  doubleTap,
  flushUpdates,
  pickDateTime,
  tap,
  typeText,
} from './userActions';

async function openDetail(overrides: Parameters<typeof buildRecord>[1] = {}) {
  const app = await renderApp({records: [buildRecord(1, overrides)]});
  await tap('Days', 'Today', 'Long Acre');
  return app;
}

describe('Days', () => {
  test('lists an operation across midnight under its start date', async () => {
    const app = await renderLiveOperation(
      {},
      {
        prepareDevice: ({clock}) =>
          clock.setTime(Date.parse('2027-03-17T23:00+01:00')),
      },
    );
    await app.advanceClock(2 * HOUR_MS);

    await tap('End Operation', 'Save', 'Back', 'Days', 'Yesterday');

    expect(screen.getByText('Wednesday 17 March')).toBeVisible();
    expect(screen.getByLabelText('Working time: 2:00 h')).toBeVisible();
  });

  test('gives the elapsed time across a daylight saving change', async () => {
    const app = await renderLiveOperation(
      {},
      {
        prepareDevice: ({clock}) =>
          clock.setTime(Date.parse('2027-03-28T00:30+01:00')),
      },
    );
    await app.advanceClock(
      Date.parse('2027-03-28T04:30+02:00') - app.clock.now(),
    );
    app.clock.utcOffsetMin = 120;

    await tap('End Operation', 'Save', 'Back', 'Days', 'Today');

    expect(screen.getByText('Sunday 28 March')).toBeVisible();
    expect(screen.getByLabelText('Working time: 3:00 h')).toBeVisible();
  });

  test('loads older days at the end of the list', async () => {
    await renderApp({
      records: range(50).map(index =>
        buildRecord(1, {localDate: shiftLocalDate('2027-03-17', -index)}),
      ),
    });
    await tap('Days');

    fireEvent(screen.UNSAFE_getByType(SectionList), 'endReached');
    await flushUpdates();

    expect(screen.UNSAFE_getByType(SectionList).props.sections).toMatchObject([
      {key: '2027-03-01'},
      {key: '2027-02-01'},
      {key: '2027-01-01'},
    ]);
  });

  test('offers a retry after a failed read', async () => {
    const app = await renderApp({records: [buildRecord(1)]});
    const execute = jest
      .spyOn(app.sqlDatabase, 'execute')
      .mockRejectedValue(new Error('disk I/O error'));
    await tap('Days');
    execute.mockRestore();

    await tap('Try again');

    expect(screen.getByText('Today')).toBeVisible();
  });
});

describe('Operation Detail', () => {
  test('shows the QR code of a tapped event', async () => {
    await openDetail();

    await tap('Left the zone');

    expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(
      'geo:52.843710,8.041600?q=52.843710,8.041600(exit%202027-03-17T08:50:00Z)',
    );
  });

  test('deletes the operation after confirmation', async () => {
    const app = await openDetail();

    await tap('Delete operation', 'Delete');

    expect(await app.readOperations()).toEqual([]);
  });

  test('corrects the quantity', async () => {
    await openDetail();

    await tap('Edit details', 'Load size');
    await typeText('Quantity', '21');
    await tap('Done', 'Save');

    expect(screen.getByLabelText('Quantity: 21 m³')).toBeVisible();
  });

  test('corrects the start time', async () => {
    const app = await openDetail();

    await tap('Edit details');
    await pickDateTime(app, 'Start', '2027-03-17T07:30');
    await tap('Save');

    expect(screen.getByText('17 Mar 2027 · 07:30 – 10:05')).toBeVisible();
  });

  test.each(['Edit count', 'Edit details'])(
    '"%s" asks first if the operation is billed',
    async label => {
      await openDetail({billedAt: START_AT});

      await tap(label);

      expect(screen.getByText('Edit a billed operation?')).toBeVisible();
    },
  );
});

describe('export', () => {
  test('a double tap creates one readably named file', async () => {
    const app = await openDetail();

    await doubleTap('Export PDF');

    expect(app.shareService.savedFiles).toMatchObject([
      {path: 'temporary/Tallygate_2027-03-17_Long-Acre.pdf'},
    ]);
  });

  test('shows progress', async () => {
    const app = await openDetail();
    jest
      .spyOn(app.pdfRenderer, 'renderPdf')
      .mockReturnValue(new Promise(() => {}));

    await tap('Export PDF');

    expect(screen.getByText('Creating the file…')).toBeVisible();
  });

  test.each([
    ['pdfRenderer', 'renderPdf', 'The file could not be created'],
    ['fileStore', 'writeBytes', 'The file could not be created'],
    ['shareService', 'shareFile', 'The file could not be passed on'],
  ] as const)(
    'reports a failure of %s.%s and keeps the record',
    async (service, method, expectedTitle) => {
      const app = await openDetail();
      const operations = await app.readOperations();
      Object.assign(app[service], {
        [method]: () => Promise.reject(new Error('injected failure')),
      });

      await tap('Share');

      expect(screen.getByText(expectedTitle)).toBeVisible();
      expect(await app.readOperations()).toEqual(operations);
    },
  );
});

describe('an operation entered by hand', () => {
  test('stores the chosen local times and count', async () => {
    const app = await renderApp();

    await tap('Days', 'Enter an operation by hand');
    await typeText('Loads', '12');
    await pickDateTime(app, 'Date', '2027-03-15T00:00');
    await pickDateTime(app, 'End', '2027-03-15T13:15');
    await tap('Save');

    expect(await app.readOperations()).toMatchObject([
      {
        finalCount: 12,
        localDate: '2027-03-15',
        startedAt: Date.parse('2027-03-15T08:00+01:00'),
        endedAt: Date.parse('2027-03-15T13:15+01:00'),
      },
    ]);
  });

  test('is marked in the daily overview', async () => {
    await renderApp();

    await tap('Days', 'Enter an operation by hand', 'Save', 'Back', 'Today');

    expect(screen.getByText('08:00 – 09:00 · entered by hand')).toBeVisible();
  });
});
