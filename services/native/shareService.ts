import {CachesDirectoryPath, copyFile} from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import Share from 'react-native-share';
import type {ExportFile, ShareService} from '../ShareService';
import {isDialogCancellation} from './documentPicker';
import {prepareDestination} from './fileOperations';
import {getFileName, toAbsolutePath, toFileUri} from './filePaths';

/** On Android, react-native-share can expose no other private directory. */
async function copyToCache(path: string): Promise<string> {
  const cachePath = `${CachesDirectoryPath}/shared/${getFileName(path)}`;
  await prepareDestination(cachePath);
  await copyFile(toAbsolutePath(path), cachePath);
  return cachePath;
}

async function saveCopy({path, mimeType}: ExportFile) {
  const [{error}] = await saveDocuments({
    sourceUris: [toFileUri(toAbsolutePath(path))],
    fileName: getFileName(path),
    mimeType,
    // iOS moves the file by default.
    copy: true,
  });
  if (error) {
    throw new Error(`Saving a copy of ${path} failed: ${error}`);
  }
}

export const shareService: ShareService = {
  async shareFile({path, mimeType}) {
    const {success} = await Share.open({
      url: toFileUri(await copyToCache(path)),
      type: mimeType,
      failOnCancel: false,
    });
    if (success) {
      return 'completed';
    }
    // Android also reports a cancellation when the receiving app sets no result.
    return Platform.OS === 'android' ? 'unknown' : 'cancelled';
  },

  async saveFile(file) {
    try {
      await saveCopy(file);
      return 'completed';
    } catch (error) {
      if (isDialogCancellation(error)) {
        return 'cancelled';
      }
      throw error;
    }
  },
};
