import type * as Library from '@dr.pogodin/react-native-fs';
import fs from 'node:fs';
import {tmpdir} from 'node:os';
import {mockFunction} from './mockFunction';

type Api = typeof Library;

export const CONTAINER_PATH = fs.mkdtempSync(`${tmpdir()}/tallygate-`);

function toEncoding(options: unknown): BufferEncoding {
  return options === 'base64' ? 'base64' : 'utf8';
}

function readMetadata(path: string) {
  const stats = fs.statSync(path);
  return {
    ...stats,
    path,
    originalFilepath: path,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

/** Uses real files, and follows the stricter platform where the two differ. */
export const fileSystem = {
  DocumentDirectoryPath: `${CONTAINER_PATH}/Documents`,
  CachesDirectoryPath: `${CONTAINER_PATH}/Caches`,
  exists: mockFunction<Api['exists']>(async path => fs.existsSync(path)),
  stat: mockFunction<Api['stat']>(async path => readMetadata(path)),
  mkdir: mockFunction<Api['mkdir']>(async path => {
    fs.mkdirSync(path, {recursive: true});
  }),
  unlink: mockFunction<Api['unlink']>(async path =>
    fs.rmSync(path, {recursive: true}),
  ),
  copyFile: mockFunction<Api['copyFile']>(async (source, destination) =>
    fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL),
  ),
  moveFile: mockFunction<Api['moveFile']>(async (source, destination) => {
    fs.copyFileSync(source, destination, fs.constants.COPYFILE_EXCL);
    fs.rmSync(source);
  }),
  writeFile: mockFunction<Api['writeFile']>(async (path, content, options) =>
    fs.writeFileSync(path, content, toEncoding(options)),
  ),
  appendFile: mockFunction<Api['appendFile']>(async (path, content, options) =>
    fs.appendFileSync(path, content, toEncoding(options)),
  ),
  readFile: mockFunction<Api['readFile']>(async (path, options) =>
    fs.readFileSync(path, toEncoding(options)),
  ),
  read: mockFunction<Api['read']>(
    async (path, length, position = 0, options) => {
      const content = fs.readFileSync(path);
      if (position >= content.length) {
        throw new Error(
          `position must be inside the file, received ${position}`,
        );
      }
      const endPosition = length ? position + length : undefined;
      return content.toString(toEncoding(options), position, endPosition);
    },
  ),
  readDir: mockFunction<Api['readDir']>(async path =>
    fs
      .readdirSync(path)
      .map(name => ({name, ...readMetadata(`${path}/${name}`)})),
  ),
};

export const STORE_PATH = `${fileSystem.DocumentDirectoryPath}/records`;

beforeEach(() => {
  fs.mkdirSync(CONTAINER_PATH, {recursive: true});
});

afterEach(() => {
  fs.rmSync(CONTAINER_PATH, {recursive: true});
});
