import './mockNativeLibraries';
import {readFileSync} from 'node:fs';
import {Platform} from 'react-native';
import {fileStore} from '../../services/native/fileStore';
import {shareService} from '../../services/native/shareService';
import {CANCELLATION_ERROR, documentDialogs, shareSheet} from './mocks/dialogs';
import {fileSystem, STORE_PATH} from './mocks/fileSystem';

const FILE = {path: 'temporary/Müller #2.pdf', mimeType: 'application/pdf'};
const ENCODED_NAME = 'M%C3%BCller%20%232.pdf';
const SHARE_DIRECTORY = `${fileSystem.CachesDirectoryPath}/shared`;

beforeEach(() => fileStore.writeText(FILE.path, 'first'));

describe('shareFile', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  test('shares a copy in the cache directory', async () => {
    expect(await shareService.shareFile(FILE)).toBe('completed');

    expect(shareSheet.open).toHaveBeenCalledWith({
      url: `file://${SHARE_DIRECTORY}/${ENCODED_NAME}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  });

  test('replaces the copy of an earlier share', async () => {
    await shareService.shareFile(FILE);
    await fileStore.writeText(FILE.path, 'second');

    await shareService.shareFile(FILE);

    expect(readFileSync(`${SHARE_DIRECTORY}/Müller #2.pdf`, 'utf8')).toBe(
      'second',
    );
  });

  test('reports a dismissed sheet', async () => {
    shareSheet.open.mockResolvedValue({
      success: false,
      dismissedAction: true,
      message: 'CANCELED',
    });

    expect(await shareService.shareFile(FILE)).toBe('cancelled');
  });

  test('treats a cancellation on Android as unknown', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    shareSheet.open.mockResolvedValue({success: false, message: 'CANCELED'});

    expect(await shareService.shareFile(FILE)).toBe('unknown');
  });

  test('rejects for a missing file, without opening the sheet', async () => {
    await fileStore.delete(FILE.path);

    await expect(shareService.shareFile(FILE)).rejects.toMatchObject({
      code: 'ENOENT',
    });
    expect(shareSheet.open).not.toHaveBeenCalled();
  });
});

describe('saveFile', () => {
  test('saves a copy under the same name', async () => {
    expect(await shareService.saveFile(FILE)).toBe('completed');

    expect(documentDialogs.saveDocuments).toHaveBeenCalledWith({
      sourceUris: [`file://${STORE_PATH}/temporary/${ENCODED_NAME}`],
      fileName: 'Müller #2.pdf',
      mimeType: 'application/pdf',
      copy: true,
    });
  });

  test('reports a cancelled dialog', async () => {
    documentDialogs.saveDocuments.mockRejectedValue(CANCELLATION_ERROR);

    expect(await shareService.saveFile(FILE)).toBe('cancelled');
  });

  test('rejects if the result carries a write error', async () => {
    documentDialogs.saveDocuments.mockResolvedValue([
      {uri: 'content://documents/1', name: null, error: 'No space left'},
    ]);

    await expect(shareService.saveFile(FILE)).rejects.toThrow('No space left');
  });
});
