import {BRITISH_LOCALE} from '../../dev/fakes/createFakeServices';
import {buildRecord} from '../../test/builders';
import {createReportContext} from '../../test/pdf/reportContext';
import {AMERICAN_LOCALE, MARCH} from '../../test/pdf/samples';
import {
  exportDailyPdf,
  exportOperationPdf,
  exportStatementPdf,
} from './exportPdf';

const operationId = 'operation-1';
const records = [buildRecord(12, {id: operationId})];

test('writes an operation under its date and field', async () => {
  const context = await createReportContext({records});

  const file = await exportOperationPdf(context, operationId);

  expect(file).toEqual({
    path: 'temporary/Tallygate_2027-03-17_Long-Acre.pdf',
    mimeType: 'application/pdf',
  });
  expect(context.services.fileStore.files.has(file.path)).toBe(true);
});

test('writes a statement under its range and farm', async () => {
  const statement = {farmName: 'Oakridge Farm', range: MARCH, operations: []};

  const {path} = await exportStatementPdf(
    await createReportContext(),
    statement,
  );

  expect(path).toBe(
    'temporary/Tallygate_Statement_2027-03-01_2027-03-31_Oakridge-Farm.pdf',
  );
});

test('limits a day to the ended operations of that date', async () => {
  const context = await createReportContext({
    records: [
      buildRecord(1, {driverName: 'Driver A'}),
      buildRecord(1, {driverName: 'Driver B', localDate: '2027-03-18'}),
      buildRecord(1, {driverName: 'Driver C', status: 'active', endedAt: null}),
    ],
  });

  await exportDailyPdf(context, '2027-03-17');

  const [request] = context.services.pdfRenderer.requests;
  expect(request?.html.match(/Driver [A-C]/g)).toEqual(['Driver A']);
});

test.each([
  [BRITISH_LOCALE, {widthPt: 595, heightPt: 842}],
  [AMERICAN_LOCALE, {widthPt: 612, heightPt: 792}],
])('chooses the paper size for %j', async (locale, paperSize) => {
  const context = await createReportContext({locale});

  await exportDailyPdf(context, '2027-03-17');

  expect(context.services.pdfRenderer.requests).toMatchObject([{paperSize}]);
});

test('reports increasing progress that ends at 1', async () => {
  const context = await createReportContext({records});

  await exportOperationPdf(context, operationId);

  const {progressRatios} = context;
  expect(progressRatios.length).toBeGreaterThan(3);
  expect(progressRatios).toEqual([...progressRatios].sort());
  expect(progressRatios.at(-1)).toBe(1);
});

test('rejects an unknown operationId', async () => {
  await expect(
    exportOperationPdf(await createReportContext(), 'unknown'),
  ).rejects.toThrow('received unknown');
});

test('rejects if the renderer fails', async () => {
  const context = await createReportContext({records});
  jest
    .spyOn(context.services.pdfRenderer, 'renderPdf')
    .mockRejectedValue(new Error('ENOSPC'));

  await expect(exportOperationPdf(context, operationId)).rejects.toThrow(
    'ENOSPC',
  );
});
