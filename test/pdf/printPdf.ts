import type {Page} from '@playwright/test';
import {ChromiumPdfRenderer} from '../../dev/pdf/ChromiumPdfRenderer';
import type {OperationRecord} from '../../models/operationRecord';
import {exportOperationPdf} from '../../reports/pdf/exportPdf';
import type {ReportContext} from '../../reports/reportContext';
import type {ExportFile} from '../../services/ShareService';
import {readPages, readText} from './readPdf';
import {createReportContext, type ReportOptions} from './reportContext';

export type PdfExport = (context: ReportContext) => Promise<ExportFile>;

/** Runs an export through Chromium. Afterwards `page` still holds its HTML. */
export async function printPdf(
  page: Page,
  exportPdf: PdfExport,
  options: ReportOptions,
) {
  const context = await createReportContext(options);
  const {clock, fileStore} = context.services;
  const pdfRenderer = new ChromiumPdfRenderer(page, fileStore);
  const {path} = await exportPdf({
    ...context,
    services: {clock, fileStore, pdfRenderer},
  });
  const bytes = await fileStore.readBytes(path);
  const pages = await readPages(bytes);
  const pageTexts = await Promise.all(pages.map(readText));
  return {bytes, pages, pageTexts, text: pageTexts.join('')};
}

export function printOperation(
  page: Page,
  record: OperationRecord,
  options: ReportOptions = {},
) {
  return printPdf(
    page,
    context => exportOperationPdf(context, record.operation.id),
    {...options, records: [record]},
  );
}
