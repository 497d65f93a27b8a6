import type {Page} from '@playwright/test';
import type {FileStore} from '../../services/FileStore';
import type {PdfRenderer, PdfRequest} from '../../services/PdfRenderer';

const POINTS_PER_INCH = 72;

/** For Node. Like the phone's renderer, it prints on a sheet without margins. */
export class ChromiumPdfRenderer implements PdfRenderer {
  constructor(
    private readonly page: Page,
    private readonly fileStore: Pick<FileStore, 'writeBytes'>,
  ) {}

  async renderPdf({html, paperSize, outputPath}: PdfRequest) {
    await this.page.setContent(html);
    const bytes = await this.page.pdf({
      width: `${paperSize.widthPt / POINTS_PER_INCH}in`,
      height: `${paperSize.heightPt / POINTS_PER_INCH}in`,
    });
    await this.fileStore.writeBytes(outputPath, bytes);
  }
}
