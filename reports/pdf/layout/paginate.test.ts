import type {Box} from './blocks';
import {html} from './html';
import {paginateSections} from './paginate';

const CONTENT_HEIGHT_PT = 700;

function buildBox(name: string, heightPt: number): Box {
  return {markup: html`[${name}]`, heightPt};
}

/** The header is `name` and 20 pt high; the rows are `name` with their index. */
function buildSection(name: string, rowHeightsPt: number[]) {
  return {
    header: buildBox(name, 20),
    rows: rowHeightsPt.map((heightPt, index) =>
      buildBox(`${name}${index}`, heightPt),
    ),
  };
}

function listPages(...sections: ReturnType<typeof buildSection>[]) {
  return paginateSections(sections, CONTENT_HEIGHT_PT).map(boxes =>
    boxes
      .map(box => String(box.markup))
      .filter(markup => markup.startsWith('['))
      .join(''),
  );
}

test('fills a page exactly', () => {
  expect(listPages(buildSection('A', [340, 340]))).toEqual(['[A][A0][A1]']);
});

test('repeats the header after a page break', () => {
  expect(listPages(buildSection('A', [340, 341]))).toEqual([
    '[A][A0]',
    '[A][A1]',
  ]);
});

test('keeps a header with its first row', () => {
  expect(listPages(buildSection('A', [500]), buildSection('B', [200]))).toEqual(
    ['[A][A0]', '[B][B0]'],
  );
});

test('moves a short section to the next page as a whole', () => {
  expect(
    listPages(buildSection('A', [580]), buildSection('B', [50, 50])),
  ).toEqual(['[A][A0]', '[B][B0][B1]']);
});

test('omits a section without rows', () => {
  expect(listPages(buildSection('A', []), buildSection('B', [50]))).toEqual([
    '[B][B0]',
  ]);
});
