import {estimateLineCount} from './textMetrics';

// Five digits fit on a line of this width, and six do not.
const LINE_WIDTH_EM = 3;

test.each([
  ['keeps text that fits on one line', '12 34', 1],
  ['moves a whole word to the next line', '123 456 789', 3],
  ['splits a word that is wider than the line', '12345678901', 3],
  ['does not wrap at a no-break space', '12 3\u00a0456 78', 3],
  ['reads line breaks as one space', '1\n\n\n2', 1],
  ['allows more width for East Asian characters', '農場農場', 2],
])('%s', (_, text, expected) => {
  expect(estimateLineCount(text, LINE_WIDTH_EM)).toBe(expected);
});
