import {moveFile} from '@dr.pogodin/react-native-fs';
import {Mutex} from 'async-mutex';
import {withTimeout} from 'es-toolkit/promise/withTimeout';
import {generatePDF} from 'react-native-html-to-pdf';
import type {PdfRenderer, PdfRequest} from '../PdfRenderer';
import {prepareDestination} from './fileOperations';
import {toAbsolutePath} from './filePaths';

/** On iOS the library never settles if its web view fails. */
const RENDER_TIMEOUT_MS = 60_000;

async function generateTemporaryPdf({html, paperSize}: PdfRequest) {
  const {filePath} = await generatePDF({
    html,
    width: Math.round(paperSize.widthPt),
    height: Math.round(paperSize.heightPt),
    // iOS defaults to beige paper with a 10 pt margin and no CSS backgrounds.
    bgColor: '#FFFFFF',
    padding: 0,
    shouldPrintBackgrounds: true,
  });
  return filePath;
}

async function renderPdf(request: PdfRequest) {
  const temporaryPath = await withTimeout(
    () => generateTemporaryPdf(request),
    RENDER_TIMEOUT_MS,
  );
  const outputPath = toAbsolutePath(request.outputPath);
  await prepareDestination(outputPath);
  // This also detects a failed write, which the library ignores on iOS.
  await moveFile(temporaryPath, outputPath);
}

export function createPdfRenderer(): PdfRenderer {
  // The library has one web view, and fails when two calls overlap.
  const mutex = new Mutex();

  return {renderPdf: request => mutex.runExclusive(() => renderPdf(request))};
}
