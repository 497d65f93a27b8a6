import {difference} from 'es-toolkit/array/difference';
import {z} from 'zod';
import type {Tombstone} from '../../database/deletedOperationRepository';
import type {MasterData} from '../../models/masterData';
import type {OperationRecord} from '../../models/operationRecord';
import type {Settings} from '../../models/settings';
import type {FileStore} from '../../services/FileStore';
import {yieldToUi} from '../yieldToUi';
import {ArchiveError} from './ArchiveError';
import {
  MASTER_DATA_PATH,
  masterDataSchema,
  FORMAT_VERSION,
  headerSchema,
  MANIFEST_PATH,
  manifestSchema,
  OPERATION_DIRECTORY,
  recordBatchSchema,
  type Manifest,
} from './archiveFormat';
import {computeChecksum} from './checksum';
import {endRunningRecord} from './endRunningRecord';
import {decodeJson} from './jsonEncoding';
import {createRecordValidator, validateMasterData} from './validateRecords';
import {openZipReader} from './zipReader';

/** Returns validated content only, and rejects with an ArchiveError otherwise. */
export interface ArchiveReader {
  createdAt: number;
  settings: Settings;
  masterData: MasterData;
  tombstones: Tombstone[];
  readPhoto(path: string): Promise<Uint8Array>;
  /** Delivers every operation, as ended. `ratio` is the share delivered so far. */
  readRecords(
    onBatch: (
      records: OperationRecord[],
      ratio: number,
    ) => Promise<void> | void,
  ): Promise<void>;
}

function parseEntry<Value>(
  schema: z.ZodType<Value>,
  json: unknown,
  path: string,
): Value {
  const result = schema.safeParse(json);
  if (!result.success) {
    throw new ArchiveError(
      'invalid_records',
      `${path} must match its schema: ${z.prettifyError(result.error)}`,
    );
  }
  return result.data;
}

/** A backup that was extracted and zipped again has a directory prefix. */
function findPathPrefix(entryPaths: string[]): string {
  const manifestPaths = entryPaths.filter(
    path => path.split('/').at(-1) === MANIFEST_PATH,
  );
  const [manifestPath] = manifestPaths;
  if (!manifestPath || manifestPaths.length > 1) {
    throw new ArchiveError(
      'not_a_backup',
      `The archive must contain one ${MANIFEST_PATH}, received ${manifestPaths.length}`,
    );
  }
  return manifestPath.slice(0, -MANIFEST_PATH.length);
}

function parseManifest(bytes: Uint8Array): Manifest {
  const json = decodeJson(bytes, MANIFEST_PATH);
  const {data: header} = headerSchema.safeParse(json);
  if (!header) {
    throw new ArchiveError(
      'not_a_backup',
      `${MANIFEST_PATH} must state a known format and a formatVersion`,
    );
  }
  if (header.formatVersion > FORMAT_VERSION) {
    throw new ArchiveError(
      'newer_version',
      `formatVersion must be at most ${FORMAT_VERSION}, received ${header.formatVersion}`,
    );
  }
  return parseEntry(manifestSchema, json, MANIFEST_PATH);
}

/** Also detects a corrupted path in the manifest, which has no checksum. */
function assertEntriesExist(listedPaths: string[], entryPaths: string[]): void {
  const [missingPath] = difference(listedPaths, entryPaths);
  if (missingPath !== undefined) {
    throw new ArchiveError('damaged', `Entry ${missingPath} is missing`);
  }
}

export async function openArchive(
  fileStore: FileStore,
  archivePath: string,
): Promise<ArchiveReader> {
  const zip = await openZipReader(fileStore, archivePath);
  const prefix = findPathPrefix(zip.entryPaths);
  const {createdAt, checksums} = parseManifest(
    zip.readEntry(prefix + MANIFEST_PATH),
  );
  const listedPaths = Object.keys(checksums);
  assertEntriesExist(
    listedPaths.map(path => prefix + path),
    zip.entryPaths,
  );

  async function readVerifiedEntry(path: string) {
    await yieldToUi();
    const bytes = zip.readEntry(prefix + path);
    await yieldToUi();
    const checksum = computeChecksum(bytes);
    if (checksum !== checksums[path]) {
      throw new ArchiveError(
        'damaged',
        `The checksum of ${path} must be ${checksums[path]}, received ${checksum}`,
      );
    }
    return bytes;
  }

  async function readJsonEntry<Value>(path: string, schema: z.ZodType<Value>) {
    const json = decodeJson(await readVerifiedEntry(path), path);
    await yieldToUi();
    return parseEntry(schema, json, path);
  }

  const {settings, tombstones, ...masterData} = await readJsonEntry(
    MASTER_DATA_PATH,
    masterDataSchema,
  );
  validateMasterData(masterData);
  const batchPaths = listedPaths.filter(path =>
    path.startsWith(`${OPERATION_DIRECTORY}/`),
  );

  return {
    createdAt,
    settings,
    masterData,
    tombstones,
    readPhoto: readVerifiedEntry,
    async readRecords(onBatch) {
      const validateRecord = createRecordValidator(masterData);
      for (const [index, path] of batchPaths.entries()) {
        const records = await readJsonEntry(path, recordBatchSchema);
        records.forEach(validateRecord);
        await onBatch(
          records.map(endRunningRecord),
          (index + 1) / batchPaths.length,
        );
      }
    },
  };
}
