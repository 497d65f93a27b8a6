import {memoize} from 'es-toolkit/function/memoize';
import {sum} from 'es-toolkit/math/sum';

/**
 * Upper bounds of the advance widths in Helvetica, Arial and Roboto, regular
 * and bold. The first match applies.
 */
const CHARACTER_WIDTHS_EM: [RegExp, number][] = [
  [/[ \u00a0\u202fijlI.,'|]/, 0.3],
  [/[frt:;!()/·³-]/, 0.42],
  [/[acekszvxy0-9äéè"$€]/, 0.58],
  [/[bdghnopquößüFJL+<=>?£]/, 0.64],
  [/[A-LN-VX-ZÄÖÜ&–]/, 0.79],
  [/[\u0020-\u052f]/, 1.05],
];
/** Covers East Asian characters and emoji. */
const DEFAULT_WIDTH_EM = 1.4;

const getCharacterWidthEm = memoize(
  (character: string) =>
    CHARACTER_WIDTHS_EM.find(([pattern]) => pattern.test(character))?.[1] ??
    DEFAULT_WIDTH_EM,
);

/**
 * Returns an upper bound of the lines that `text` needs. Like the stylesheet, it
 * wraps at spaces and splits only a word that is wider than `lineWidthEm`.
 */
export function estimateLineCount(text: string, lineWidthEm: number): number {
  let lineCount = 1;
  let offsetEm = 0;

  function wrapUnlessFitting(widthEm: number) {
    if (offsetEm > 0 && offsetEm + widthEm > lineWidthEm) {
      lineCount += 1;
      offsetEm = 0;
    }
  }

  for (const word of text.split(/[ \t\r\n]+/)) {
    const widthsEm = [...word].map(getCharacterWidthEm);
    wrapUnlessFitting(sum(widthsEm));
    for (const widthEm of widthsEm) {
      wrapUnlessFitting(widthEm);
      offsetEm += widthEm;
    }
    offsetEm += getCharacterWidthEm(' ');
  }
  return lineCount;
}
