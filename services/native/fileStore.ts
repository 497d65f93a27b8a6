import {
  appendFile,
  copyFile,
  exists,
  read,
  readDir,
  readFile,
  stat,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {fromByteArray, toByteArray} from 'base64-js';
import type {FileStore} from '../FileStore';
import {
  createParentDirectory,
  deleteIfExists,
  prepareDestination,
} from './fileOperations';
import {toAbsolutePath, toFileUri, toReadablePath} from './filePaths';

async function readRangeAsBase64(
  absolutePath: string,
  {offset, length}: {offset: number; length: number},
): Promise<string> {
  const {size} = await stat(absolutePath);
  const byteCount = Math.min(length, size - offset);
  // Android rejects a read at the end of the file; iOS reads all for length 0.
  return byteCount > 0 ? read(absolutePath, byteCount, offset, 'base64') : '';
}

export const fileStore: FileStore = {
  getUri: path => toFileUri(toAbsolutePath(path)),

  async importFile(sourceUri, path) {
    const absolutePath = toAbsolutePath(path);
    await prepareDestination(absolutePath);
    await copyFile(toReadablePath(sourceUri), absolutePath);
  },

  async writeText(path, text) {
    const absolutePath = toAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await writeFile(absolutePath, text, 'utf8');
  },

  async writeBytes(path, bytes) {
    const absolutePath = toAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await writeFile(absolutePath, fromByteArray(bytes), 'base64');
  },

  async appendBytes(path, bytes) {
    const absolutePath = toAbsolutePath(path);
    await createParentDirectory(absolutePath);
    await appendFile(absolutePath, fromByteArray(bytes), 'base64');
  },

  async readBytes(path, range) {
    const absolutePath = toAbsolutePath(path);
    const base64 = range
      ? await readRangeAsBase64(absolutePath, range)
      : await readFile(absolutePath, 'base64');
    return toByteArray(base64);
  },

  async getSizeBytes(path) {
    const {size} = await stat(toAbsolutePath(path));
    return size;
  },

  async listFiles(directory) {
    const absolutePath = toAbsolutePath(directory);
    if (!(await exists(absolutePath))) {
      return [];
    }
    const entries = await readDir(absolutePath);
    return entries
      .filter(entry => entry.isFile())
      .map(entry => `${directory}/${entry.name}`);
  },

  delete: path => deleteIfExists(toAbsolutePath(path)),
};
