import type {
  ExportFile,
  ShareResult,
  ShareService,
} from '../../services/ShareService';

export class FakeShareService implements ShareService {
  readonly sharedFiles: ExportFile[] = [];
  readonly savedFiles: ExportFile[] = [];
  /** How the user closes the next system dialog. */
  result: ShareResult = 'completed';

  async shareFile(file: ExportFile) {
    this.sharedFiles.push(file);
    return this.result;
  }

  async saveFile(file: ExportFile) {
    this.savedFiles.push(file);
    return this.result;
  }
}
