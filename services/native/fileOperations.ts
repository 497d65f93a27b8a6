import {exists, mkdir, unlink} from '@dr.pogodin/react-native-fs';
import {getParentDirectory} from './filePaths';

/** Also excludes the directory from iOS backups; Android's manifest does that. */
export function createParentDirectory(absolutePath: string): Promise<void> {
  return mkdir(getParentDirectory(absolutePath), {
    NSURLIsExcludedFromBackupKey: true,
  });
}

export async function deleteIfExists(absolutePath: string): Promise<void> {
  if (await exists(absolutePath)) {
    await unlink(absolutePath);
  }
}

/** On iOS, `copyFile` and `moveFile` reject if their destination exists. */
export async function prepareDestination(absolutePath: string): Promise<void> {
  await createParentDirectory(absolutePath);
  await deleteIfExists(absolutePath);
}
