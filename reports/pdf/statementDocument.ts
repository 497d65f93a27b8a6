import {compact} from 'es-toolkit/array/compact';
import type {TFunction} from 'i18next';
import type {DateRange, LocalDate} from '../../models/localDate';
import {isBilled, type Operation} from '../../models/operation';
import {sumOperations} from '../../models/totals';
import type {Localization} from '../../utils/localization';
import {joinDetails} from '../../utils/textFormatters';
import {formatChargeList} from './formatters';
import {createStack, createText} from './layout/blocks';
import type {PdfDocument} from './layout/document';
import {
  createFigurePanel,
  createLetterhead,
  createNotice,
  type Business,
} from './sections';
import {
  countUnpriced,
  createFieldTable,
  createOperationTable,
} from './statementTables';
import {describeMissingQuantity, listTotalFigures} from './summaryParts';

export interface Statement {
  farmName: string;
  range: DateRange;
  operations: Operation[];
}

/** States what the totals leave out, or include against expectation. */
function listNotes(operations: Operation[], t: TFunction): string[] {
  const unpricedCount = countUnpriced(operations);
  const isPartlyPriced = unpricedCount > 0 && unpricedCount < operations.length;
  const billedCount = operations.filter(isBilled).length;
  return compact([
    isPartlyPriced && t('pdf.statement.withoutPrice', {count: unpricedCount}),
    describeMissingQuantity(operations, t),
    billedCount > 0 && t('pdf.statement.alreadyBilled', {count: billedCount}),
  ]);
}

export function createStatementDocument(
  {farmName, range, operations, issueDate}: Statement & {issueDate: LocalDate},
  business: Business,
  localization: Localization,
): PdfDocument {
  const {t, formatDate, formatDateRange} = localization;
  const title = t('pdf.statement.title');
  const totals = sumOperations(operations);
  const subtitles = [
    formatDateRange(range),
    t('pdf.statement.issuedOn', {date: formatDate(issueDate, 'short')}),
  ];
  const recipient = createStack(
    createText('caption', t('common.farm')),
    createText('figure', farmName),
  );
  const amount = {
    label: t('pdf.statement.amount'),
    value: formatChargeList(totals.charges, localization),
  };
  const emptyText = createText('subtitle', t('pdf.noOperations'));
  return {
    title: joinDetails(title, formatDateRange(range), farmName),
    sections: [
      createLetterhead(title, subtitles, business),
      {rows: [recipient]},
      createFigurePanel([...listTotalFigures(totals, localization), amount]),
      createNotice(
        listNotes(operations, t).map(note => createText('body', note)),
      ),
      createFieldTable(operations, totals, localization),
      createOperationTable(operations, totals, localization),
      {rows: operations.length === 0 ? [emptyText] : []},
    ],
  };
}
