import {matchesQuery} from './search';

test.each([
  ['Müller & Söhne', 'muller'],
  ['Müller & Söhne', 'MUELLER'],
  ['Mueller', 'müller'],
  ['Long Acre', ' acre long '],
  ['CLP-K 470', 'clpk470'],
  ["O'Brien", 'o’brien'],
])('finds "%s" by "%s"', (text, query) => {
  expect(matchesQuery(text, query)).toBe(true);
});

test('requires every word of the query', () => {
  expect(matchesQuery('Long Acre', 'long meadow')).toBe(false);
});
