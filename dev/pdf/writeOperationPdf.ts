import {writeFile} from 'node:fs/promises';
import {chromium} from '@playwright/test';
import type {OperationRecord} from '../../models/operationRecord';
import {getDefaultSettings} from '../../models/settings';
import {renderDocument} from '../../reports/pdf/layout/document';
import {createOperationDocument} from '../../reports/pdf/operationDocument';
import {createLocalization} from '../../utils/localization';
import {getChromiumLaunchOptions} from '../chromium';
import {BRITISH_LOCALE} from '../fakes/createFakeServices';
import {ChromiumPdfRenderer} from './ChromiumPdfRenderer';

/** Prints the phone's HTML for `record` to a file, in English on A4. */
export async function writeOperationPdf(
  record: OperationRecord,
  outputPath: string,
): Promise<void> {
  const settings = getDefaultSettings(BRITISH_LOCALE);
  const localization = createLocalization(BRITISH_LOCALE, settings);
  const pdfDocument = createOperationDocument(record, settings, localization);
  const request = await renderDocument(pdfDocument, localization, () => {});

  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage();
    const renderer = new ChromiumPdfRenderer(page, {writeBytes: writeFile});
    await renderer.renderPdf({...request, outputPath});
  } finally {
    await browser.close();
  }
}
