import {sumBy} from 'es-toolkit/math/sumBy';
import {yieldToUi} from '../../yieldToUi';
import {createSpacer, EMPTY_BLOCK, type Block, type Box} from './blocks';
import {CONTENT_WIDTH_PT} from './styles';

const SECTION_GAP = createSpacer(15)(CONTENT_WIDTH_PT);
/** A section up to this height moves to the next page instead of breaking. */
const MAX_UNBROKEN_HEIGHT_PT = 180;
/** Each report renders the progress indicator. */
const ROWS_PER_PROGRESS_REPORT = 10;

/** Pages break only between rows. A section without rows is omitted. */
export interface Section {
  /** Precedes the section's first row on every page. */
  header?: Block;
  rows: Block[];
}

interface MeasuredSection {
  header: Box;
  rows: Box[];
}

/** Lays out every row, which is where QR codes are encoded and cells formatted. */
export async function measureSections(
  sections: Section[],
  onProgress: (ratio: number) => void,
): Promise<MeasuredSection[]> {
  const rowCount = sumBy(sections, section => section.rows.length);
  const measuredSections: MeasuredSection[] = [];
  let measuredRowCount = 0;

  for (const {header = EMPTY_BLOCK, rows} of sections) {
    const boxes: Box[] = [];
    for (const row of rows) {
      if (measuredRowCount % ROWS_PER_PROGRESS_REPORT === 0) {
        onProgress(measuredRowCount / rowCount);
      }
      await yieldToUi();
      boxes.push(row(CONTENT_WIDTH_PT));
      measuredRowCount += 1;
    }
    measuredSections.push({header: header(CONTENT_WIDTH_PT), rows: boxes});
  }
  return measuredSections;
}

function sumHeightsPt(boxes: Box[]): number {
  return sumBy(boxes, box => box.heightPt);
}

/** Returns the groups of rows that must share a page. */
function groupRows(rows: Box[]): Box[][] {
  const isShort =
    rows.length > 0 && sumHeightsPt(rows) <= MAX_UNBROKEN_HEIGHT_PT;
  return isShort ? [rows] : rows.map(row => [row]);
}

/** Returns the boxes of each page. */
export function paginateSections(
  sections: MeasuredSection[],
  contentHeightPt: number,
): Box[][] {
  const fullPages: Box[][] = [];
  let page: Box[] = [];

  for (const {header, rows} of sections) {
    for (const [index, group] of groupRows(rows).entries()) {
      const addedBoxes = index === 0 ? [SECTION_GAP, header, ...group] : group;
      if (page.length === 0) {
        page = [header, ...group];
      } else if (sumHeightsPt([...page, ...addedBoxes]) <= contentHeightPt) {
        page.push(...addedBoxes);
      } else {
        fullPages.push(page);
        page = [header, ...group];
      }
    }
  }
  return [...fullPages, page];
}
