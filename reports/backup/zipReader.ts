import {sumBy} from 'es-toolkit/math/sumBy';
import {
  strFromU8,
  unzipSync,
  type UnzipFileFilter,
  type UnzipFileInfo,
} from 'fflate';
import type {FileStore} from '../../services/FileStore';
import {ArchiveError} from './ArchiveError';
import {assertWithinLimit} from './archiveFormat';

/** The FileStore decodes each read on the JavaScript thread. */
const READ_CHUNK_SIZE_BYTES = 128 * 1024;
const READ_AHEAD_ENTRY_COUNT = 7;
const MAX_READ_AHEAD_ENTRY_SIZE_BYTES = 512 * 1024;
const ZIP_SIGNATURE = 'PK';
/** An absolute path, a drive letter, or a `..` segment. */
const UNSAFE_PATH_PATTERN = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface ZipReader {
  entryPaths: string[];
  readEntry(path: string): Uint8Array;
}

/** Some Windows tools write backslashes. */
function normalizeSeparators(entryName: string): string {
  return entryName.replaceAll('\\', '/');
}

async function readZipFile(
  fileStore: FileStore,
  path: string,
): Promise<Uint8Array> {
  const sizeBytes = await fileStore.getSizeBytes(path);
  assertWithinLimit('archiveSizeBytes', sizeBytes);
  const signature = await fileStore.readBytes(path, {
    offset: 0,
    length: ZIP_SIGNATURE.length,
  });
  if (strFromU8(signature, true) !== ZIP_SIGNATURE) {
    throw new ArchiveError(
      'not_a_backup',
      `${path} must start with the zip signature`,
    );
  }

  const bytes = new Uint8Array(sizeBytes);
  for (let offset = 0; offset < sizeBytes; offset += READ_CHUNK_SIZE_BYTES) {
    const range = {offset, length: READ_CHUNK_SIZE_BYTES};
    bytes.set(await fileStore.readBytes(path, range), offset);
  }
  return bytes;
}

function extractEntries(
  zipBytes: Uint8Array,
  filter: UnzipFileFilter,
): Map<string, Uint8Array> {
  try {
    return new Map(Object.entries(unzipSync(zipBytes, {filter})));
  } catch (error) {
    throw new ArchiveError('damaged', `Extraction failed: ${String(error)}`);
  }
}

function listEntries(zipBytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  extractEntries(zipBytes, entry => {
    entries.push(entry);
    return false;
  });
  return entries;
}

/**
 * Also extracts the small entries that follow `entry`, because each extraction
 * scans the archive's whole directory.
 */
function extractWithReadAhead(
  zipBytes: Uint8Array,
  entries: UnzipFileInfo[],
  entry: UnzipFileInfo,
): Map<string, Uint8Array> {
  const nextIndex = entries.indexOf(entry) + 1;
  const nextEntries = entries
    .slice(nextIndex, nextIndex + READ_AHEAD_ENTRY_COUNT)
    .filter(next => next.originalSize <= MAX_READ_AHEAD_ENTRY_SIZE_BYTES);
  const names = new Set([entry, ...nextEntries].map(({name}) => name));
  return extractEntries(zipBytes, ({name}) => names.has(name));
}

function validateEntries(entries: UnzipFileInfo[]): void {
  assertWithinLimit('entryCount', entries.length);
  assertWithinLimit(
    'extractedSizeBytes',
    sumBy(entries, entry => entry.originalSize),
  );
  for (const {name} of entries) {
    if (UNSAFE_PATH_PATTERN.test(normalizeSeparators(name))) {
      throw new ArchiveError(
        'unsafe_path',
        `Entry path must stay inside the archive, received ${name}`,
      );
    }
  }
}

/**
 * Holds the compressed file in memory and inflates entries on demand. fflate's
 * streaming `Unzip` is not used: it finds the end of an entry by searching for
 * a signature, which a photo or compressed data can contain by chance.
 */
export async function openZipReader(
  fileStore: FileStore,
  zipPath: string,
): Promise<ZipReader> {
  const zipBytes = await readZipFile(fileStore, zipPath);
  const entries = listEntries(zipBytes);
  validateEntries(entries);
  const entriesByPath = new Map(
    entries.map(entry => [normalizeSeparators(entry.name), entry]),
  );

  let extractedEntries = new Map<string, Uint8Array>();

  return {
    entryPaths: [...entriesByPath.keys()],
    readEntry(path) {
      const entry = entriesByPath.get(path);
      assertWithinLimit('entrySizeBytes', entry?.originalSize ?? 0);
      if (entry && !extractedEntries.has(entry.name)) {
        extractedEntries = extractWithReadAhead(zipBytes, entries, entry);
      }
      const bytes = entry && extractedEntries.get(entry.name);
      if (!bytes) {
        throw new ArchiveError('damaged', `Entry ${path} is missing`);
      }
      return bytes;
    },
  };
}
