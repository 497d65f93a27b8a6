import {findOperationRecord} from '../../database/operationRecords';
import {listEndedOperations} from '../../database/operationRepository';
import {getLocalDate, type LocalDate} from '../../models/localDate';
import type {ExportFile} from '../../services/ShareService';
import {createExportPath, listRangeParts} from '../fileName';
import type {ReportContext} from '../reportContext';
import {createDailyDocument} from './dailyDocument';
import {renderDocument, type PdfDocument} from './layout/document';
import {createOperationDocument} from './operationDocument';
import {createStatementDocument, type Statement} from './statementDocument';

/** The rest belongs to the WebView, which reports no progress. */
const LAYOUT_PROGRESS_SHARE = 0.7;

async function writePdf(
  {services, localization, onProgress}: ReportContext,
  pdfDocument: PdfDocument,
  fileNameParts: (string | null)[],
): Promise<ExportFile> {
  const path = createExportPath(fileNameParts, 'pdf');
  const request = await renderDocument(pdfDocument, localization, ratio =>
    onProgress(ratio * LAYOUT_PROGRESS_SHARE),
  );
  onProgress(LAYOUT_PROGRESS_SHARE);
  await services.pdfRenderer.renderPdf({...request, outputPath: path});
  onProgress(1);
  return {path, mimeType: 'application/pdf'};
}

export async function exportOperationPdf(
  context: ReportContext,
  operationId: string,
): Promise<ExportFile> {
  const {database, settings, localization} = context;
  // One transaction, so that the counts and the child rows are consistent.
  const record = await database.runTransaction(transaction =>
    findOperationRecord(transaction, operationId),
  );
  if (!record) {
    throw new Error(
      `operationId must name a stored operation, received ${operationId}`,
    );
  }
  const {localDate, snapshot} = record.operation;
  return writePdf(
    context,
    createOperationDocument(record, settings, localization),
    [localDate, snapshot.fieldName ?? snapshot.farmName],
  );
}

/** Covers the ended operations that started on `localDate`. */
export async function exportDailyPdf(
  context: ReportContext,
  localDate: LocalDate,
): Promise<ExportFile> {
  const {database, settings, localization} = context;
  const operations = await listEndedOperations(database, {
    startDate: localDate,
    endDate: localDate,
  });
  return writePdf(
    context,
    createDailyDocument({localDate, operations}, settings, localization),
    [localDate, localization.t('pdf.daily.title')],
  );
}

export async function exportStatementPdf(
  context: ReportContext,
  statement: Statement,
): Promise<ExportFile> {
  const {
    services: {clock},
    settings,
    localization,
  } = context;
  const nowMs = clock.now();
  const issueDate = getLocalDate(nowMs, clock.getUtcOffsetMin(nowMs));
  return writePdf(
    context,
    createStatementDocument({...statement, issueDate}, settings, localization),
    [
      localization.t('pdf.statement.title'),
      ...listRangeParts(statement.range),
      statement.farmName,
    ],
  );
}
