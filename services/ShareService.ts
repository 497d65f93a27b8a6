export interface ExportFile {
  /** A FileStore path, whose last segment is the name that the user sees. */
  path: string;
  mimeType: string;
}

/** 'unknown' means that the system did not report what the user chose. */
export type ShareResult = 'completed' | 'cancelled' | 'unknown';

export interface ShareService {
  /** Opens the system share sheet. */
  shareFile(file: ExportFile): Promise<ShareResult>;
  /** Opens the system dialog that saves a copy where the user chooses. */
  saveFile(file: ExportFile): Promise<ShareResult>;
}
