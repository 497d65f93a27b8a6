import Papa from 'papaparse';
import {parseTrace} from '../../dev/replay/parseTrace';
import type {GpsLogEntry} from '../../models/gpsLog';
import {
  buildRecord,
  GERMAN_LOCALE,
  MINUTE_MS,
  START_AT,
} from '../../test/builders';
import {
  createReportContext,
  type ReportOptions,
} from '../../test/pdf/reportContext';
import {
  addCorrections,
  buildManualRecord,
  buildNames,
  buildRemoval,
  MARCH,
  SLURRY_DETAILS,
  SLURRY_PRICE,
} from '../../test/pdf/samples';
import type {ReportContext} from '../reportContext';
import {
  exportGpsLogCsv,
  exportLoadsCsv,
  exportOperationsCsv,
} from './exportCsv';

const pricedRecord = buildRecord(3, {
  ...SLURRY_DETAILS,
  id: 'operation-1',
  price: SLURRY_PRICE,
  pausedDurationMs: 15 * MINUTE_MS,
});

async function readText({services}: ReportContext, path: string) {
  return Buffer.from(await services.fileStore.readBytes(path)).toString();
}

function selectAll({records = []}: ReportOptions) {
  return {
    farmName: null,
    range: MARCH,
    operations: records.map(record => record.operation),
  };
}

async function runExport(
  exportCsv: typeof exportLoadsCsv,
  options: ReportOptions,
) {
  const context = await createReportContext(options);
  const file = await exportCsv(context, selectAll(options));
  const text = await readText(context, file.path);
  const {data: rows} = Papa.parse<Record<string, string>>(text.trimEnd(), {
    header: true,
  });
  return {file, text, rows, progressRatios: context.progressRatios};
}

describe('exportOperationsCsv', () => {
  test('writes the figures of an operation', async () => {
    const {rows} = await runExport(exportOperationsCsv, {
      records: [pricedRecord],
    });

    expect(rows).toEqual([
      {
        Date: '2027-03-17',
        Farm: 'Oakridge Farm',
        Field: 'Long Acre',
        Vehicle: 'Zunhammer SKE 18.5',
        Plate: 'AB-123',
        Driver: 'Tom Hale',
        Mode: 'Spreading',
        Material: 'Cattle slurry',
        Loads: '3',
        'Quantity per load': '18.5',
        Quantity: '55.5',
        Unit: 'm³',
        'Area (ha)': '13.2',
        'Quantity per ha': '4.2045',
        Start: '2027-03-17 09:45:00',
        End: '2027-03-17 10:45:00',
        'Time zone': 'UTC+1',
        'Pauses (h)': '0.25',
        'Working time (h)': '0.75',
        Price: '3.2',
        'Price basis': 'per m³',
        Amount: '177.6',
        Currency: 'EUR',
        Billed: 'No',
        Source: 'GPS',
        'Counted by GPS': '3',
        'Reason for correction': '',
        'Operation ID': 'operation-1',
      },
    ]);
  });

  test('writes a byte order mark and German headers and numbers', async () => {
    const {text} = await runExport(exportOperationsCsv, {
      records: [pricedRecord],
      locale: GERMAN_LOCALE,
    });

    expect(text).toMatch(/^\ufeffDatum;Betrieb;Schlag;/);
    expect(text).toContain(';3;18,5;55,5;m³;');
  });

  test('converts the area and rate to acres', async () => {
    const {rows} = await runExport(exportOperationsCsv, {
      records: [pricedRecord],
      settings: {areaUnit: 'acre'},
    });

    expect(rows).toMatchObject([
      {'Area (ac)': '32.6179', 'Quantity per ac': '1.7015'},
    ]);
  });

  test('leaves unknown figures empty', async () => {
    const {rows} = await runExport(exportOperationsCsv, {
      records: [buildRecord(0)],
    });

    expect(rows).toMatchObject([{Loads: '0', Quantity: '', Amount: ''}]);
  });

  test('names the file after the range', async () => {
    const {file} = await runExport(exportOperationsCsv, {});

    expect(file).toEqual({
      path: 'temporary/Tallygate_Operations_2027-03-01_2027-03-31.csv',
      mimeType: 'text/csv',
    });
  });
});

describe('exportLoadsCsv', () => {
  test('writes the loads that remain after corrections', async () => {
    const record = addCorrections(pricedRecord, [
      buildRemoval(pricedRecord, 2),
      {note: 'Flat battery'},
    ]);

    const {rows} = await runExport(exportLoadsCsv, {records: [record]});

    expect(rows).toMatchObject([
      {
        Load: '1',
        Time: '2027-03-17 09:50:00',
        Latitude: '52.84371',
        Quantity: '18.5',
      },
      {Load: '2', Time: '2027-03-17 10:30:00', Source: 'GPS'},
      {Load: '3', Time: '', Source: 'Added', Note: 'Flat battery'},
    ]);
  });

  test('keeps the order of operations across batches, also empty ones', async () => {
    const records = [1, 2, 0, 0, 0, 0, 0, 0, 1].map((loadCount, index) =>
      buildRecord(loadCount, {id: `id-${index}`}),
    );

    const {rows} = await runExport(exportLoadsCsv, {records});

    expect(rows.map(row => row['Operation ID'])).toEqual([
      'id-0',
      'id-1',
      'id-1',
      'id-8',
    ]);
  });

  test('reports progress per batch', async () => {
    const records = Array.from({length: 8}, () => buildRecord(1));

    const {progressRatios} = await runExport(exportLoadsCsv, {records});

    expect(progressRatios).toEqual([0, 0.5, 1]);
  });

  test('lets another transaction commit before it has finished', async () => {
    const records = Array.from({length: 8}, () => buildRecord(1));
    const context = await createReportContext({records});
    const steps: string[] = [];
    const onProgress = (ratio: number) => {
      steps.push(`progress ${ratio}`);
      void context.database.runTransaction(async () => steps.push('count'));
    };

    await exportLoadsCsv({...context, onProgress}, selectAll({records}));

    expect(steps.slice(0, 3)).toEqual(['progress 0', 'count', 'progress 0.5']);
  });
});

describe.each([exportOperationsCsv, exportLoadsCsv])('%p', exportCsv => {
  const options = {records: [pricedRecord]};

  test('marks an operation that was entered by hand', async () => {
    const {rows} = await runExport(exportCsv, {
      records: [buildManualRecord(1)],
    });

    expect(rows).toMatchObject([{Source: 'Entered by hand'}]);
  });

  test('writes no name as a formula', async () => {
    const {rows} = await runExport(exportCsv, {
      records: [buildRecord(1, buildNames('=A1'))],
    });

    expect(rows).toMatchObject([
      {
        Farm: "'=A1",
        Field: "'=A1",
        Vehicle: "'=A1 =A1",
        Plate: "'=A1",
        Driver: "'=A1",
        Material: "'=A1",
      },
    ]);
  });

  test('replaces the file of an earlier export', async () => {
    const context = await createReportContext(options);
    const {path} = await exportCsv(context, selectAll(options));
    const firstText = await readText(context, path);

    await exportCsv(context, selectAll(options));

    expect(await readText(context, path)).toBe(firstText);
  });

  test('rejects if a write fails', async () => {
    const context = await createReportContext(options);
    jest
      .spyOn(context.services.fileStore, 'appendBytes')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportCsv(context, selectAll(options))).rejects.toThrow(
      'ENOSPC',
    );
  });
});

describe('exportGpsLogCsv', () => {
  const fix = {
    at: START_AT,
    lat: -33.8123456,
    lon: -70.5,
    accuracyM: 4.5,
    speedMs: null,
  };
  const noPosition = {lat: null, lon: null, accuracyM: null};

  function buildEntry(overrides: Partial<GpsLogEntry> = {}): GpsLogEntry {
    return {
      ...fix,
      id: 1,
      operationId: null,
      type: 'fix',
      distanceM: 12,
      profile: 'precise',
      rejected: null,
      ...overrides,
    };
  }

  /** German settings show that the trace format does not follow the locale. */
  async function exportAndParse(entries: GpsLogEntry[]) {
    const context = await createReportContext({locale: GERMAN_LOCALE});
    const {path} = await exportGpsLogCsv(context, entries);
    return parseTrace(await readText(context, path));
  }

  test('writes a trace that replay reads oldest first', async () => {
    const at = START_AT + 1_000;

    expect(await exportAndParse([buildEntry({at}), buildEntry()])).toEqual([
      fix,
      {...fix, at},
    ]);
  });

  test('omits watchdog restarts', async () => {
    const restart = buildEntry({...noPosition, type: 'restart'});

    expect(await exportAndParse([restart, buildEntry()])).toEqual([fix]);
  });

  test('keeps an invalid fix invalid', async () => {
    expect(await exportAndParse([buildEntry(noPosition)])).toMatchObject([
      {lat: NaN, lon: NaN, accuracyM: NaN},
    ]);
  });
});
