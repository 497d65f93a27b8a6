import {strToU8} from 'fflate';
import type {FileStore} from '../../services/FileStore';
import {
  FORMAT_NAME,
  FORMAT_VERSION,
  MANIFEST_PATH,
  type Manifest,
} from './archiveFormat';
import {computeChecksum} from './checksum';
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
    addJson(path, value) {
      const bytes = strToU8(JSON.stringify(value));
      checksums[path] = computeChecksum(bytes);
      return zip.addEntry(path, bytes, 'deflate');
    },
    addPhoto(path, bytes) {
      checksums[path] = computeChecksum(bytes);
      return zip.addEntry(path, bytes, 'store');
    },
    async close(createdAt) {
      const manifest: Manifest = {
        format: FORMAT_NAME,
        formatVersion: FORMAT_VERSION,
        createdAt,
        checksums,
      };
      await zip.addEntry(
        MANIFEST_PATH,
        strToU8(JSON.stringify(manifest)),
        'deflate',
      );
      await zip.close();
    },
  };
}
