import type {PdfRequest} from '../../../services/PdfRenderer';
import type {Localization} from '../../../utils/localization';
import {joinDetails} from '../../../utils/textFormatters';
import type {Box} from './blocks';
import {html, type Html} from './html';
import {measureSections, paginateSections, type Section} from './paginate';
import {getPaperSize} from './paper';
import {BOTTOM_MARGIN_PT, createStylesheet, TOP_MARGIN_PT} from './styles';

export interface PdfDocument {
  /** Identifies the document in its metadata and in each page's footer. */
  title: string;
  sections: Section[];
}

function renderPage(boxes: Box[], title: string, pageLabel: string): Html {
  return html`<section class="page">
    <div class="content">${boxes.map(box => box.markup)}</div>
    <footer class="text-caption">
      <div class="footer-title">${title}</div>
      <div>${pageLabel}</div>
    </footer>
  </section>`;
}

/** Returns the paginated HTML and the paper size that it was laid out for. */
export async function renderDocument(
  {title, sections}: PdfDocument,
  {t, language, countryCode}: Localization,
  onProgress: (ratio: number) => void,
): Promise<Omit<PdfRequest, 'outputPath'>> {
  const paperSize = getPaperSize(countryCode);
  const contentHeightPt = paperSize.heightPt - TOP_MARGIN_PT - BOTTOM_MARGIN_PT;
  const measuredSections = await measureSections(sections, onProgress);
  const pages = paginateSections(measuredSections, contentHeightPt);
  const body = pages.map((boxes, index) => {
    const pageLabel = joinDetails(
      t('common.appName'),
      t('pdf.page', {pageNumber: index + 1, pageCount: pages.length}),
    );
    return renderPage(boxes, title, pageLabel);
  });
  const markup = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'" />
        <meta name="format-detection" content="telephone=no" />
        <title>${title}</title>
        <style>
          ${createStylesheet(paperSize)}
        </style>
      </head>
      <body>
        ${body}
      </body>
    </html>`;
  return {html: markup.toString(), paperSize};
}
