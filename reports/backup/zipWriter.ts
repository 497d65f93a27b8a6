import {sumBy} from 'es-toolkit/math/sumBy';
import {Deflate, Zip, ZipPassThrough} from 'fflate';
import type {FileStore} from '../../services/FileStore';
import {yieldToUi} from '../yieldToUi';
import {assertWithinLimit} from './archiveFormat';

/** Compressing one chunk fits into a time slice. */
const INPUT_CHUNK_SIZE_BYTES = 16 * 1024;
const DEFLATE_METHOD_ID = 8;

export interface ZipWriter {
  /** Resolves with the CRC-32 of `bytes`. */
  addEntry(
    path: string,
    bytes: Uint8Array,
    method: 'deflate' | 'store',
  ): Promise<number>;
  /** Writes the central directory. */
  close(): Promise<void>;
}

/**
 * Compresses each chunk at once. fflate's `ZipDeflate` first collects 96 KB,
 * and compressing those blocks the thread for over 100 ms.
 */
class ChunkedZipDeflate extends ZipPassThrough {
  override compression = DEFLATE_METHOD_ID;
  private readonly deflate = new Deflate({level: 1}, (bytes, isFinal) =>
    this.ondata(null, bytes, isFinal),
  );

  protected override process(chunk: Uint8Array, isFinal: boolean) {
    this.deflate.push(chunk, isFinal);
    if (!isFinal) {
      this.deflate.flush();
    }
  }
}

function concatenateChunks(chunks: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** Replaces `outputPath`, then appends each entry as soon as it is complete. */
export async function createZipWriter(
  fileStore: FileStore,
  outputPath: string,
): Promise<ZipWriter> {
  const pendingChunks: Uint8Array[] = [];
  let sizeBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) {
      throw error;
    }
    pendingChunks.push(chunk);
  });

  async function flushChunks() {
    const bytes = concatenateChunks(pendingChunks.splice(0));
    sizeBytes += bytes.length;
    assertWithinLimit('archiveSizeBytes', sizeBytes);
    await fileStore.appendBytes(outputPath, bytes);
  }

  await fileStore.writeBytes(outputPath, new Uint8Array());
  return {
    async addEntry(path, bytes, method) {
      assertWithinLimit('entrySizeBytes', bytes.length);
      const entry =
        method === 'deflate'
          ? new ChunkedZipDeflate(path)
          : new ZipPassThrough(path);
      zip.add(entry);
      for (
        let offset = 0;
        offset < bytes.length;
        offset += INPUT_CHUNK_SIZE_BYTES
      ) {
        await yieldToUi();
        entry.push(bytes.subarray(offset, offset + INPUT_CHUNK_SIZE_BYTES));
      }
      entry.push(new Uint8Array(), true);
      await flushChunks();
      return entry.crc;
    },
    async close() {
      zip.end();
      await flushChunks();
    },
  };
}
