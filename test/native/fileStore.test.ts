import './mockNativeLibraries';
import {readFileSync, writeFileSync} from 'node:fs';
import {fileStore} from '../../services/native/fileStore';
import {CONTAINER_PATH, fileSystem, STORE_PATH} from './mocks/fileSystem';

const PATH = 'temporary/data.bin';
const BYTES = Uint8Array.of(0, 255, 128, 10, 13);

test('reads back written and appended bytes', async () => {
  await fileStore.writeBytes(PATH, BYTES.subarray(0, 2));
  await fileStore.appendBytes(PATH, BYTES.subarray(2));

  expect(await fileStore.readBytes(PATH)).toEqual(BYTES);
});

test('appendBytes creates a missing file', async () => {
  await fileStore.appendBytes(PATH, BYTES);

  expect(await fileStore.getSizeBytes(PATH)).toBe(5);
});

test('writes text as UTF-8', async () => {
  await fileStore.writeText(PATH, 'Gülle 18 m³');

  expect(readFileSync(`${STORE_PATH}/${PATH}`, 'utf8')).toBe('Gülle 18 m³');
});

test('excludes a new directory from iOS backups', async () => {
  await fileStore.writeBytes('photos/1.jpg', BYTES);

  expect(fileSystem.mkdir).toHaveBeenCalledWith(`${STORE_PATH}/photos`, {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test.each([
  {offset: 1, length: 2, expected: [255, 128]},
  {offset: 3, length: 10, expected: [10, 13]},
  {offset: 5, length: 10, expected: []},
  {offset: 1, length: 0, expected: []},
])(
  'reads at most $length bytes at offset $offset',
  async ({expected, ...range}) => {
    await fileStore.writeBytes(PATH, BYTES);

    expect([...(await fileStore.readBytes(PATH, range))]).toEqual(expected);
  },
);

test('imports a percent-encoded file URI over an existing file', async () => {
  writeFileSync(`${CONTAINER_PATH}/Hof Müller.zip`, BYTES);
  await fileStore.writeText(PATH, 'previous');

  await fileStore.importFile(
    `file://${CONTAINER_PATH}/Hof%20M%C3%BCller.zip`,
    PATH,
  );

  expect(await fileStore.readBytes(PATH)).toEqual(BYTES);
});

test('passes a content URI on undecoded', async () => {
  const uri = 'content://documents/primary%3Abackup.zip';
  fileSystem.copyFile.mockResolvedValue();

  await fileStore.importFile(uri, PATH);

  expect(fileSystem.copyFile).toHaveBeenCalledWith(
    uri,
    `${STORE_PATH}/${PATH}`,
  );
});

test('getUri encodes reserved characters', () => {
  expect(fileStore.getUri('photos/#1 50%.jpg')).toBe(
    `file://${STORE_PATH}/photos/%231%2050%25.jpg`,
  );
});

test('lists the files of a directory by their relative paths', async () => {
  await fileStore.writeBytes('photos/1.jpg', BYTES);
  await fileStore.writeBytes('photos/nested/2.jpg', BYTES);

  expect(await fileStore.listFiles('photos')).toEqual(['photos/1.jpg']);
});

test('lists no files in a deleted directory', async () => {
  await fileStore.writeBytes('photos/1.jpg', BYTES);

  await fileStore.delete('photos');

  expect(await fileStore.listFiles('photos')).toEqual([]);
});

test('deleting a missing path is not an error', async () => {
  await expect(fileStore.delete(PATH)).resolves.toBeUndefined();
});

test('reading a missing file rejects', async () => {
  await expect(fileStore.readBytes(PATH)).rejects.toMatchObject({
    code: 'ENOENT',
  });
});

test('writing to a full disk rejects', async () => {
  fileSystem.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileStore.writeBytes(PATH, BYTES)).rejects.toThrow('ENOSPC');
});
