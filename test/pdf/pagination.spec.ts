import {expect, test, type Page} from '@playwright/test';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '../../models/entity';
import {createEmptyRecord} from '../../models/operationRecord';
import {MAX_ADDRESS_LENGTH} from '../../models/settings';
import {
  exportDailyPdf,
  exportOperationPdf,
  exportStatementPdf,
} from '../../reports/pdf/exportPdf';
import {buildRecord, GERMAN_LOCALE} from '../builders';
import {printOperation, printPdf, type PdfExport} from './printPdf';
import {removeWhitespace} from './readPdf';
import {
  AMERICAN_LOCALE,
  buildCorrectedRecord,
  buildMixedOperations,
  buildNames,
  LONG_NAME,
  MARCH,
} from './samples';

const NAMES = {
  'ordinary words': LONG_NAME,
  'the widest letter': 'W'.repeat(MAX_NAME_LENGTH),
  'East Asian characters': '農'.repeat(MAX_NAME_LENGTH),
};

/** Returns the text of each cell that is too narrow or reaches the footer. */
function listOverflowingCells(page: Page) {
  return page.locator('.cell').evaluateAll(cells =>
    cells
      .filter(cell => {
        const footer = cell.closest('.page')?.querySelector('footer');
        const footerTop = footer?.getBoundingClientRect().top ?? 0;
        return (
          cell.scrollWidth > cell.clientWidth ||
          cell.getBoundingClientRect().bottom > footerTop
        );
      })
      .map(cell => cell.textContent),
  );
}

/** Fills every name, reason and address to its maximum length with `name`. */
function buildLongestContent(name: string) {
  const names = buildNames(name);
  const record = buildCorrectedRecord(names, ''.padEnd(MAX_NOTE_LENGTH, name));
  const operations = Array.from({length: 4}, buildMixedOperations)
    .flat()
    .map(operation => ({...operation, ...names}));
  const pdfExports: Record<string, PdfExport> = {
    operation: context => exportOperationPdf(context, record.operation.id),
    daily: context => exportDailyPdf(context, record.operation.localDate),
    statement: context =>
      exportStatementPdf(context, {farmName: name, range: MARCH, operations}),
  };
  return {
    pdfExports,
    records: [record, ...operations.map(createEmptyRecord)],
    settings: {
      businessName: name,
      businessAddress: ''.padEnd(MAX_ADDRESS_LENGTH, name),
    },
  };
}

for (const [description, name] of Object.entries(NAMES)) {
  const {pdfExports, ...options} = buildLongestContent(name);
  for (const [type, exportPdf] of Object.entries(pdfExports)) {
    for (const locale of [GERMAN_LOCALE, AMERICAN_LOCALE]) {
      test(`no ${type} page overflows in ${locale.countryCode} with ${description}`, async ({
        page,
      }) => {
        const {pages} = await printPdf(page, exportPdf, {...options, locale});

        expect(await listOverflowingCells(page)).toEqual([]);
        expect(pages.length).toBe(await page.locator('.page').count());
      });
    }
  }
}

test('an address of 100 lines stays on the first page', async ({page}) => {
  const settings = {businessAddress: 'A\n'.repeat(100)};

  const {pages} = await printOperation(page, buildRecord(1), {settings});

  expect(pages.length).toBe(1);
});

test('an operation without loads has one page', async ({page}) => {
  const {pages} = await printOperation(page, buildRecord(0));

  expect(pages.length).toBe(1);
});

test('every page of 100 loads has the table header and its number', async ({
  page,
}) => {
  const {pageTexts} = await printOperation(page, buildRecord(100));

  expect(pageTexts).toHaveLength(12);
  for (const [index, text] of pageTexts.entries()) {
    expect(text).toContain(
      removeWhitespace('Load Entered the zone Left the zone In zone'),
    );
    expect(text).toContain(removeWhitespace(`Page ${index + 1} of 12`));
  }
});

for (const [locale, expectedBoxPt] of [
  [GERMAN_LOCALE, [0, 0, 595, 842]],
  [AMERICAN_LOCALE, [0, 0, 612, 792]],
] as const) {
  test(`prints on the paper size of ${locale.countryCode}`, async ({page}) => {
    const {pages} = await printOperation(page, buildRecord(1), {locale});

    expect(pages.map(({view}) => view.map(Math.round))).toEqual([
      expectedBoxPt,
    ]);
  });
}
