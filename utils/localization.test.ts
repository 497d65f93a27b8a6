import {BRITISH_LOCALE} from '../dev/fakes/createFakeServices';
import {buildLocalization, GERMAN_LOCALE, START_AT} from '../test/builders';
import {createLocalization} from './localization';

const german = buildLocalization(GERMAN_LOCALE);

test('falls back to English for an unsupported language', () => {
  expect(
    buildLocalization({...BRITISH_LOCALE, languageCode: 'cy'}).language,
  ).toBe('en');
});

test.each([
  [1, '1 Fuhre'],
  [1200, '1.200 Fuhren'],
])('selects the plural form and grouping for %d', (count, expected) => {
  expect(german.t('common.loadCount', {count})).toBe(expected);
});

test('inserts user text literally', () => {
  const name = '<b> $t(common.save) {{name}} $&';

  expect(german.t('farms.deleteField.message', {name})).toContain(name);
});

test('formats a date in the language', () => {
  expect(german.formatDate('2027-03-17', 'long')).toBe('Mittwoch, 17. März');
});

test("formats a time at the record's offset", () => {
  expect(german.formatTime(START_AT, -8 * 60)).toBe('00:45');
});

test('follows the 12-hour clock of the device', () => {
  const {formatTime} = buildLocalization({
    ...BRITISH_LOCALE,
    uses24HourClock: false,
  });

  expect(formatTime(START_AT, 6 * 60)).toMatch(/^2:45\spm$/);
});

test('converts a rate to acres', () => {
  const {formatRate} = createLocalization(BRITISH_LOCALE, {
    language: 'en',
    areaUnit: 'acre',
  });

  expect(formatRate({amount: 10_000, unit: 'us_gallon'}, 1)).toBe(
    '4,046.9 US gal/ac',
  );
});

test('keeps the fractions of a cent in a price', () => {
  expect(
    german.formatPrice({
      basis: 'us_gallon',
      amountMicros: 12_500,
      currency: 'EUR',
    }),
  ).toMatch(/^0,0125\s€ je US gal$/);
});
