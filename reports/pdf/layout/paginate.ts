import {sumBy} from 'es-toolkit/math';
import {yieldToUi} from '../../yieldToUi';
import {createSpacer, EMPTY_BLOCK, type Block, type Box} from './blocks';
import {CONTENT_WIDTH_PT} from './styles';

const SECTION_GAP_PT = 15;

/** Pages break only between rows. A section without rows is omitted. */
export interface Section {
  /** Precedes the section's first row on every page. */
  header?: Block;
  rows: Block[];
}

function sumHeightsPt(boxes: Box[]): number {
  return sumBy(boxes, box => box.heightPt);
}

/** Returns the boxes of each page. `onProgress` is called at each page break. */
export async function paginateSections(
  sections: Section[],
  contentHeightPt: number,
  onProgress: (ratio: number) => void,
): Promise<Box[][]> {
  const rowCount = sumBy(sections, section => section.rows.length);
  const gap = createSpacer(SECTION_GAP_PT)(CONTENT_WIDTH_PT);
  const fullPages: Box[][] = [];
  let page: Box[] = [];
  let completedRowCount = 0;

  for (const section of sections) {
    const header = (section.header ?? EMPTY_BLOCK)(CONTENT_WIDTH_PT);
    let leadingBoxes = page.length > 0 ? [gap, header] : [header];
    for (const layOutRow of section.rows) {
      const row = layOutRow(CONTENT_WIDTH_PT);
      const extendedPage = [...page, ...leadingBoxes, row];
      if (page.length === 0 || sumHeightsPt(extendedPage) <= contentHeightPt) {
        page = extendedPage;
      } else {
        fullPages.push(page);
        page = [header, row];
        onProgress(completedRowCount / rowCount);
      }
      leadingBoxes = [];
      completedRowCount += 1;
      await yieldToUi();
    }
  }
  return [...fullPages, page];
}
