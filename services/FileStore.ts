export const PHOTO_DIRECTORY = 'photos';
/** Generated and imported files. It is emptied when the process starts. */
export const TEMPORARY_DIRECTORY = 'temporary';

/**
 * Private storage that is excluded from cloud backup. Paths are relative,
 * because the iOS container moves on each update. Writes create directories.
 */
export interface FileStore {
  /** Returns a URI that `Image` can display. */
  getUri(path: string): string;
  /** Copies a picker's temporary result to `path`. */
  importFile(sourceUri: string, path: string): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Reads the whole file, or at most `range.length` bytes of it. */
  readBytes(
    path: string,
    range?: {offset: number; length: number},
  ): Promise<Uint8Array>;
  getSizeBytes(path: string): Promise<number>;
  /** Returns the paths of the files in `directory`; none if it is missing. */
  listFiles(directory: string): Promise<string[]>;
  /** Deletes a file or a directory. A missing `path` is not an error. */
  delete(path: string): Promise<void>;
}
