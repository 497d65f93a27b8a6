export interface PaperSize {
  widthPt: number;
  heightPt: number;
}

export interface PdfRequest {
  /** A complete document that supplies its own page margins. */
  html: string;
  paperSize: PaperSize;
  /** A FileStore path. An existing file is replaced. */
  outputPath: string;
}

export interface PdfRenderer {
  /** Rejects unless the file exists afterwards. */
  renderPdf(request: PdfRequest): Promise<void>;
}
