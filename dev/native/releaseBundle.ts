import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, statSync} from 'node:fs';
import {dirname, relative} from 'node:path';
import {runReactNativeCli, type Platform} from './reactNativeCli';

const OUTPUT_DIRECTORY = 'build/bundle';
const DEVELOPMENT_SOURCE =
  /^(dev|test|node_modules\/(react-native-web|sql\.js))\//;

const HERMES_COMPILERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

export interface ReleaseBundle {
  javascriptPath: string;
  javascriptSizeBytes: number;
  bytecodePath: string;
  bytecodeSizeBytes: number;
  /** The bundled modules, relative to the repository's root. */
  sourcePaths: string[];
}

function compileToBytecode(javascriptPath: string, bytecodePath: string) {
  const compiler = HERMES_COMPILERS[process.platform];
  if (!compiler) {
    throw new Error(`hermesc has no binary for platform ${process.platform}`);
  }
  execFileSync(`node_modules/hermes-compiler/hermesc/${compiler}`, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    `-out=${bytecodePath}`,
    javascriptPath,
  ]);
}

function readSourcePaths(sourceMapPath: string): string[] {
  const {sources} = JSON.parse(readFileSync(sourceMapPath, 'utf8')) as {
    sources: string[];
  };
  return sources.map(source => relative('.', source));
}

export function isDevelopmentSource(sourcePath: string): boolean {
  return DEVELOPMENT_SOURCE.test(sourcePath);
}

/**
 * Runs Metro with the options that Gradle and Xcode use for a release. The
 * source map is `${outputPath}.map`.
 */
export function bundleJavaScript(
  entryPath: string,
  platform: Platform,
  outputPath: string,
): void {
  const outputDirectory = dirname(outputPath);
  mkdirSync(outputDirectory, {recursive: true});
  runReactNativeCli([
    'bundle',
    `--entry-file=${entryPath}`,
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    `--bundle-output=${outputPath}`,
    `--sourcemap-output=${outputPath}.map`,
    `--assets-dest=${outputDirectory}/${platform}-assets`,
  ]);
}

export function buildReleaseBundle(platform: Platform): ReleaseBundle {
  const javascriptPath = `${OUTPUT_DIRECTORY}/${platform}.js`;
  const sourceMapPath = `${javascriptPath}.map`;
  const bytecodePath = `${OUTPUT_DIRECTORY}/${platform}.hbc`;

  bundleJavaScript('index.js', platform, javascriptPath);
  compileToBytecode(javascriptPath, bytecodePath);

  return {
    javascriptPath,
    javascriptSizeBytes: statSync(javascriptPath).size,
    bytecodePath,
    bytecodeSizeBytes: statSync(bytecodePath).size,
    sourcePaths: readSourcePaths(sourceMapPath),
  };
}
