import type {FileStore} from '../../services/FileStore';
import type {
  ExportFile,
  ShareResult,
  ShareService,
} from '../../services/ShareService';
import {toDataUri} from '../fakes/FakeFileStore';

/** Resolves with the chosen file as a data URI, or with null on cancel. */
export async function pickFile(accept: string): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  await new Promise(resolve => {
    input.onchange = resolve;
    input.oncancel = resolve;
    input.click();
  });
  const file = input.files?.[0];
  return file ? toDataUri(new Uint8Array(await file.arrayBuffer())) : null;
}

/** Downloads the file. A "PDF" holds its HTML here, and opens in a new tab. */
export function createBrowserShareService(fileStore: FileStore): ShareService {
  async function deliverFile({
    path,
    mimeType,
  }: ExportFile): Promise<ShareResult> {
    const isPdf = mimeType === 'application/pdf';
    const bytes = Uint8Array.from(await fileStore.readBytes(path));
    const link = document.createElement('a');
    link.href = URL.createObjectURL(
      new Blob([bytes], {type: isPdf ? 'text/html' : mimeType}),
    );
    if (isPdf) {
      link.target = '_blank';
    } else {
      link.download = path.slice(path.lastIndexOf('/') + 1);
    }
    link.click();
    return 'completed';
  }

  return {shareFile: deliverFile, saveFile: deliverFile};
}
