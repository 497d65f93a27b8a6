import {unescape} from 'es-toolkit/string';
import {
  renderDocument,
  type PdfDocument,
} from '../../reports/pdf/layout/document';
import {buildLocalization} from '../builders';

/** Returns the visible text in document order, separated by single spaces. */
export async function getDocumentText(
  pdfDocument: PdfDocument,
): Promise<string> {
  const {html} = await renderDocument(
    pdfDocument,
    buildLocalization(),
    () => {},
  );
  const body = html.slice(html.indexOf('<body>'));
  return unescape(body.replace(/(<[^>]*>|\s)+/g, ' ')).trim();
}
