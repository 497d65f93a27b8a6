import {flattenObject} from 'es-toolkit/object';
import {de} from './de';
import {en} from './en';

const englishTexts: Record<string, string> = flattenObject(en);
const germanTexts: Record<string, string> = flattenObject(de);

function listPlaceholders(text = '') {
  return [...(text.match(/{{.+?}}/g) ?? [])].sort().join();
}

test('both catalogues have the same keys', () => {
  expect(Object.keys(germanTexts).sort()).toEqual(
    Object.keys(englishTexts).sort(),
  );
});

test('each text has the same placeholders in both catalogues', () => {
  const mismatchedKeys = Object.keys(englishTexts).filter(
    key =>
      listPlaceholders(englishTexts[key]) !==
      listPlaceholders(germanTexts[key]),
  );

  expect(mismatchedKeys).toEqual([]);
});
