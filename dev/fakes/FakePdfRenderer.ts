import type {FileStore} from '../../services/FileStore';
import type {PdfRenderer, PdfRequest} from '../../services/PdfRenderer';

/** Writes the HTML itself to `outputPath`. */
export class FakePdfRenderer implements PdfRenderer {
  readonly requests: PdfRequest[] = [];

  constructor(private readonly fileStore: FileStore) {}

  async renderPdf(request: PdfRequest) {
    this.requests.push(request);
    await this.fileStore.writeText(request.outputPath, request.html);
  }
}
