import type {FileStore} from '../../services/FileStore';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  type Manifest,
} from './archiveFormat';
import {encodeJson} from './jsonEncoding';
import {createZipWriter} from './zipWriter';

export interface ArchiveWriter {
  addJson(path: string, value: object): Promise<void>;
  addPhoto(path: string, bytes: Uint8Array): Promise<void>;
  /** Writes the manifest and completes the file. */
  close(createdAt: number): Promise<void>;
}

export async function createArchiveWriter(
  fileStore: FileStore,
  outputPath: string,
): Promise<ArchiveWriter> {
  const zip = await createZipWriter(fileStore, outputPath);
  const checksums: Manifest['checksums'] = {};

  return {
    async addJson(path, value) {
      checksums[path] = await zip.addEntry(path, encodeJson(value), 'deflate');
    },
    async addPhoto(path, bytes) {
      checksums[path] = await zip.addEntry(path, bytes, 'store');
    },
    async close(createdAt) {
      const manifest: Manifest = {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        createdAt,
        checksums,
      };
      await zip.addEntry(MANIFEST_PATH, encodeJson(manifest), 'deflate');
      await zip.close();
    },
  };
}
