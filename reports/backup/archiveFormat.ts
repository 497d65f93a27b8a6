import {z} from 'zod';
import {tombstoneSchema} from '../../database/deletedOperationRepository';
import {timestampSchema} from '../../models/entity';
import {farmSchema, fieldSchema} from '../../models/farm';
import {operationRecordSchema} from '../../models/operationRecord';
import {settingsSchema} from '../../models/settings';
import {vehicleSchema} from '../../models/vehicle';
import {ArchiveError} from './ArchiveError';

// docs/data-formats.md describes the format and how to change it.

export const FORMAT_NAME = 'tallygate-backup';
export const FORMAT_VERSION = 1;

export const MANIFEST_PATH = 'tallygate-backup.json';
export const MASTER_DATA_PATH = 'master-data.json';
export const OPERATION_DIRECTORY = 'operations';

const BYTES_PER_MB = 1_000_000;
export const MAX_ARCHIVE_SIZE_MB = 200;

const LIMITS = {
  archiveSizeBytes: MAX_ARCHIVE_SIZE_MB * BYTES_PER_MB,
  extractedSizeBytes: 1_500 * BYTES_PER_MB,
  entrySizeBytes: 25 * BYTES_PER_MB,
  entryCount: 20_000,
};

export function assertWithinLimit(
  name: keyof typeof LIMITS,
  value: number,
): void {
  if (value > LIMITS[name]) {
    throw new ArchiveError(
      'too_large',
      `${name} must be at most ${LIMITS[name]}, received ${value}`,
    );
  }
}

/** The part of the manifest that every format version keeps. */
export const headerSchema = z.object({
  format: z.literal(FORMAT_NAME),
  formatVersion: z.int().positive(),
});

export const manifestSchema = headerSchema.extend({
  createdAt: timestampSchema,
  /** The CRC-32 of every other entry, by path. */
  checksums: z.record(z.string(), z.int()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Everything apart from the operations and the photos. */
export const masterDataSchema = z.object({
  settings: settingsSchema,
  vehicles: z.array(vehicleSchema),
  farms: z.array(farmSchema),
  fields: z.array(fieldSchema),
  tombstones: z.array(tombstoneSchema),
});

export const recordBatchSchema = z.array(operationRecordSchema);
