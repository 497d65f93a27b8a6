// Checks the values that the Android and iOS projects repeat from elsewhere.
import {readdirSync, readFileSync} from 'node:fs';
import {name as appName} from '../../app.json';
import {darkColors, lightColors} from '../../assets/colors/palette';
import {LANGUAGES} from '../../models/settings';
import {version} from '../../package.json';

const ANDROID_SOURCES = 'android/app/src/main';

const readText = (path: string) => readFileSync(path, 'utf8');

function listMatches(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(([, value]) => value);
}

const xcodeProject = readText('ios/Tallygate.xcodeproj/project.pbxproj');
const infoPlist = readText('ios/Tallygate/Info.plist');
const fontFileNames = readdirSync('assets/fonts').filter(name =>
  name.endsWith('.ttf'),
);

test('the iOS version equals that of package.json', () => {
  expect(listMatches(xcodeProject, /MARKETING_VERSION = (.*);/g)).toEqual([
    version,
    version,
  ]);
});

test('the iOS app bundles every font and tone', () => {
  const fileNames = listMatches(
    xcodeProject,
    /(\S+\.(?:ttf|wav)) in Resources \*\/,/g,
  );

  expect(new Set(fileNames)).toEqual(
    new Set([...fontFileNames, ...readdirSync('assets/sounds')]),
  );
});

test('Info.plist registers every font', () => {
  expect(new Set(listMatches(infoPlist, /<string>(.*\.ttf)</g))).toEqual(
    new Set(fontFileNames),
  );
});

test.each(LANGUAGES)('every iOS permission has a text in %s', language => {
  const strings = readText(`ios/Tallygate/${language}.lproj/InfoPlist.strings`);

  expect(listMatches(strings, /^"(\w+)" = ".+";$/gm)).toEqual(
    listMatches(infoPlist, /<key>(\w+UsageDescription)</g),
  );
});

test.each([
  'ios/Tallygate/AppDelegate.swift',
  `${ANDROID_SOURCES}/java/com/tallygate/app/MainActivity.kt`,
])('%s starts the registered component', path => {
  expect(readText(path)).toContain(`"${appName}"`);
});

test.each([
  ['values', lightColors],
  ['values-night', darkColors],
])('the Android colours in %s match the palette', (directory, colors) => {
  const resources = readText(`${ANDROID_SOURCES}/res/${directory}/colors.xml`);

  expect(resources).toContain(`"primary">${colors.primary}<`);
  expect(resources).toContain(`"background">${colors.background}<`);
});
