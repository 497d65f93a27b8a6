import {mapKeys} from 'es-toolkit/object';
import {unzipSync, zipSync} from 'fflate';
import {
  MANIFEST_PATH,
  manifestSchema,
} from '../../reports/backup/archiveFormat';
import {computeChecksum} from '../../reports/backup/checksum';
import {decodeJson, encodeJson} from '../../reports/backup/jsonEncoding';

export function readJsonEntry(archive: Uint8Array, path: string): unknown {
  return decodeJson(unzipSync(archive)[path] ?? new Uint8Array(), path);
}

/** Adds or replaces an entry, and leaves the manifest as it is. */
export function setEntry(archive: Uint8Array, path: string, bytes: Uint8Array) {
  return zipSync({...unzipSync(archive), [path]: bytes}, {level: 0});
}

export function removeEntry(archive: Uint8Array, path: string) {
  return zipSync(unzipSync(archive, {filter: ({name}) => name !== path}));
}

export function renameEntries(
  archive: Uint8Array,
  getPath: (path: string) => string,
) {
  return zipSync(
    mapKeys(unzipSync(archive), (_, path) => getPath(String(path))),
  );
}

export function patchManifest(archive: Uint8Array, changes: object) {
  const manifest = manifestSchema.parse(readJsonEntry(archive, MANIFEST_PATH));
  return setEntry(
    archive,
    MANIFEST_PATH,
    encodeJson({...manifest, ...changes}),
  );
}

/** Adds or replaces an entry, with a valid checksum in the manifest. */
export function setJsonEntry(archive: Uint8Array, path: string, value: object) {
  const bytes = encodeJson(value);
  const {checksums} = manifestSchema.parse(
    readJsonEntry(archive, MANIFEST_PATH),
  );
  return patchManifest(setEntry(archive, path, bytes), {
    checksums: {...checksums, [path]: computeChecksum(bytes)},
  });
}
