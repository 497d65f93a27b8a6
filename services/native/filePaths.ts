import {DocumentDirectoryPath} from '@dr.pogodin/react-native-fs';

const FILE_SCHEME = 'file://';

/** Resolves a FileStore path. */
export function toAbsolutePath(path: string): string {
  return `${DocumentDirectoryPath}/records/${path}`;
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function toFileUri(absolutePath: string): string {
  return (
    FILE_SCHEME + absolutePath.split('/').map(encodeURIComponent).join('/')
  );
}

/** react-native-fs reads `content://` URIs, but does not decode file URIs. */
export function toReadablePath(uri: string): string {
  return uri.startsWith(FILE_SCHEME)
    ? decodeURIComponent(uri.slice(FILE_SCHEME.length))
    : uri;
}
