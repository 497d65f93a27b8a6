import {compact} from 'es-toolkit/array/compact';
import {uniq} from 'es-toolkit/array/uniq';
import {createId} from '../../models/entity';
import type {Vehicle} from '../../models/vehicle';
import {PHOTO_DIRECTORY, type FileStore} from '../../services/FileStore';
import type {ArchiveReader} from './archiveReader';

/** Maps the archived path of a photo to its FileStore path. */
export type PhotoPathMap = Map<string, string>;

export function listPhotoPaths(vehicles: Vehicle[]): string[] {
  return uniq(compact(vehicles.map(vehicle => vehicle.photoPath)));
}

function createUnusedPath(archivedPath: string): string {
  const extension = /\.\w+$/.exec(archivedPath)?.[0] ?? '';
  return `${PHOTO_DIRECTORY}/${createId()}${extension}`;
}

/** Chooses paths that replace no file, so that deleting them undoes the copy. */
export async function assignPhotoPaths(
  fileStore: FileStore,
  vehicles: Vehicle[],
): Promise<PhotoPathMap> {
  const usedPaths = new Set(await fileStore.listFiles(PHOTO_DIRECTORY));
  return new Map(
    listPhotoPaths(vehicles).map(path => [
      path,
      usedPaths.has(path) ? createUnusedPath(path) : path,
    ]),
  );
}

export async function copyPhotos(
  fileStore: FileStore,
  archive: ArchiveReader,
  photoPaths: PhotoPathMap,
): Promise<void> {
  for (const [archivedPath, outputPath] of photoPaths) {
    const bytes = await archive.readPhoto(archivedPath);
    await fileStore.writeBytes(outputPath, bytes);
  }
}

/** Never rejects: a failed cleanup must not change the result of the restore. */
export async function deletePhotos(
  fileStore: FileStore,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => fileStore.delete(path)));
}
