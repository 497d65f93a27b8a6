// Runs the steps of a native build that need no SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync, rmSync} from 'node:fs';
import {basename} from 'node:path';
import appPackage from '../../package.json';
import {
  runNodeScript,
  runReactNativeCli,
  type Platform,
} from '../native/reactNativeCli';

const CODEGEN_DIRECTORY = 'build/codegen';
const ANDROID_OUTPUT = `${CODEGEN_DIRECTORY}/android/app/build/generated/source/codegen`;
const IOS_OUTPUT = `${CODEGEN_DIRECTORY}/build/generated/ios/ReactCodegen`;
const KOTLIN_DIRECTORY = 'android/app/src/main/java/com/tallygate/app';

interface AutolinkingConfig {
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

function listNativeLibraries(): string[] {
  return Object.keys(appPackage.dependencies).filter(
    name =>
      name !== 'react-native' &&
      readdirSync(`node_modules/${name}`).some(
        entry => entry === 'android' || entry.endsWith('.podspec'),
      ),
  );
}

function readCodegenName(library: string): string | undefined {
  const manifest = JSON.parse(
    readFileSync(`node_modules/${library}/package.json`, 'utf8'),
  ) as {codegenConfig?: {name: string}};
  return manifest.codegenConfig?.name;
}

function hasAnyFile(directory: string, paths: string[]): boolean {
  return paths.some(path => existsSync(`${directory}/${path}`));
}

function checkAutolinking(libraries: string[]) {
  const {dependencies} = JSON.parse(
    runReactNativeCli(['config']),
  ) as AutolinkingConfig;
  for (const library of libraries) {
    const platforms = dependencies[library]?.platforms;
    assert(platforms?.android, `${library} is not autolinked for Android`);
    assert(platforms.ios, `${library} is not autolinked for iOS`);
  }
  console.log(`Autolinking: ${libraries.length} libraries on both platforms`);
}

function checkCodegen(libraries: string[]) {
  rmSync(CODEGEN_DIRECTORY, {recursive: true, force: true});
  runNodeScript(
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ['--path=.', '--targetPlatform=all', `--outputPath=${CODEGEN_DIRECTORY}`],
  );

  const codegenNames = [
    appPackage.codegenConfig.name,
    ...libraries.flatMap(library => readCodegenName(library) ?? []),
  ];
  for (const name of codegenNames) {
    // A package has a module header, a component header, or both.
    const componentHeader = `react/renderer/components/${name}/Props.h`;
    assert(
      hasAnyFile(`${ANDROID_OUTPUT}/jni`, [`${name}.h`, componentHeader]),
      `Codegen wrote no Android header for ${name}`,
    );
    assert(
      hasAnyFile(IOS_OUTPUT, [`${name}/${name}.h`, componentHeader]),
      `Codegen wrote no iOS header for ${name}`,
    );
  }
  console.log(`Codegen: ${codegenNames.length} packages on both platforms`);
}

/** Compares the app's Kotlin sources with one generated Java class, as text. */
function checkKotlinModule(specPath: string, kotlinSources: string[]) {
  const specName = basename(specPath, '.java');
  const source = kotlinSources.find(text => text.includes(`${specName}(`));
  assert(source, `No Kotlin class extends ${specName}`);
  assert(
    kotlinSources.some(text => text.includes(`${specName}.NAME`)),
    `TallygatePackage does not register ${specName}`,
  );

  const methods = readFileSync(specPath, 'utf8').matchAll(
    /public abstract \w+ (\w+)\(/g,
  );
  for (const [, methodName] of methods) {
    assert(
      source.includes(`override fun ${methodName}(`),
      `The subclass of ${specName} does not override ${methodName}`,
    );
  }
}

function checkKotlinModules() {
  const kotlinSources = readdirSync(KOTLIN_DIRECTORY).map(fileName =>
    readFileSync(`${KOTLIN_DIRECTORY}/${fileName}`, 'utf8'),
  );
  const specFileNames = readdirSync(appPackage.codegenConfig.jsSrcsDir);
  for (const fileName of specFileNames) {
    // Outside Gradle, codegen ignores javaPackageName.
    checkKotlinModule(
      `${ANDROID_OUTPUT}/java/com/facebook/fbreact/specs/${basename(fileName, '.ts')}Spec.java`,
      kotlinSources,
    );
  }
  console.log(`Kotlin: ${specFileNames.length} modules match their specs`);
}

const nativeLibraries = listNativeLibraries();
checkAutolinking(nativeLibraries);
checkCodegen(nativeLibraries);
checkKotlinModules();
