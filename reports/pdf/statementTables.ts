import {isBilled, type Operation} from '../../models/operation';
import {getCharge} from '../../models/operationFigures';
import {groupByField, type Totals} from '../../models/totals';
import type {Localization} from '../../utils/localization';
import {formatVehicleName, joinDetails} from '../../utils/textFormatters';
import {createFigureColumns, type GroupColumn} from './figureColumns';
import {
  formatChargeList,
  formatDayOffset,
  formatRateList,
  formatWrappingTimeRange,
} from './formatters';
import {createStack, createText} from './layout/blocks';
import type {Section} from './layout/paginate';
import {addCaption, createTable, type TableColumn} from './layout/table';
import {
  createSourceMark,
  toOperationItem,
  type OperationItem,
} from './summaryParts';

export function countUnpriced(operations: Operation[]): number {
  return operations.filter(operation => getCharge(operation) === null).length;
}

/** Returns no column if no operation has a price. */
function listAmountColumns(
  {charges}: Totals,
  localization: Localization,
): GroupColumn[] {
  const {t} = localization;
  const column: GroupColumn = {
    title: t('pdf.statement.amount'),
    widthPt: 78,
    align: 'right',
    createCell: ({totals}) =>
      totals.charges.length > 0
        ? createText('strong', formatChargeList(totals.charges, localization))
        : createText('mark', t('pdf.statement.noPrice')),
    totalCell: createText('strong', formatChargeList(charges, localization)),
  };
  return charges.length > 0 ? [column] : [];
}

export function createFieldTable(
  operations: Operation[],
  totals: Totals,
  localization: Localization,
): Section {
  const {t, formatArea} = localization;
  const {loads, quantity, rate, hours} = createFigureColumns(
    totals,
    localization,
  );
  const field: GroupColumn = {
    title: t('common.field'),
    createCell: ({snapshot: {fieldName, areaHa}}) =>
      createStack(
        createText('strong', fieldName ?? t('common.noField')),
        createText('caption', areaHa !== null && formatArea(areaHa)),
      ),
    totalCell: createText('strong', t('pdf.total')),
  };
  const amountColumns = listAmountColumns(totals, localization).map(column =>
    addCaption(column, group => {
      const operationCount = countUnpriced(group.operations);
      const isPartlyPriced =
        operationCount > 0 && group.totals.charges.length > 0;
      return isPartlyPriced
        ? t('pdf.statement.partlyPriced', {operationCount})
        : null;
    }),
  );
  return createTable(
    t('pdf.byField'),
    [field, rate, loads, quantity, hours, ...amountColumns],
    groupByField(operations),
  );
}

function createDateColumn(
  localization: Localization,
): TableColumn<OperationItem> {
  const {t, formatDate} = localization;
  return {
    title: t('pdf.statement.date'),
    widthPt: 69,
    createCell: ({operation}) =>
      createStack(
        createText('body', formatDate(operation.localDate, 'short')),
        createText('caption', formatWrappingTimeRange(operation, localization)),
        createText('caption', formatDayOffset(operation.endedAt, operation, t)),
        createText('mark', isBilled(operation) && t('common.billed')),
      ),
    totalCell: createText('strong', t('pdf.total')),
  };
}

function createDescriptionColumn({
  t,
}: Localization): TableColumn<OperationItem> {
  return {
    title: t('pdf.statement.operation'),
    createCell: ({operation, snapshot: {fieldName, vehicle}}) =>
      createStack(
        createText('strong', fieldName ?? t('common.noField')),
        createText(
          'caption',
          joinDetails(t(`common.mode.${operation.mode}`), operation.material),
        ),
        createText(
          'caption',
          joinDetails(formatVehicleName(vehicle, t), operation.driverName),
        ),
        createSourceMark(operation, t),
      ),
  };
}

export function createOperationTable(
  operations: Operation[],
  totals: Totals,
  localization: Localization,
): Section {
  const {t, formatPrice} = localization;
  const {loads, quantity, hours} = createFigureColumns(totals, localization);
  const quantityWithRate = addCaption(quantity, item =>
    formatRateList(item.totals.quantities, item.snapshot.areaHa, localization),
  );
  const amountColumns = listAmountColumns(totals, localization).map(column =>
    addCaption<OperationItem>(
      column,
      ({operation: {price}, totals: {charges}}) =>
        price && charges.length > 0 ? formatPrice(price) : null,
    ),
  );
  return createTable(
    t('pdf.operations'),
    [
      createDateColumn(localization),
      createDescriptionColumn(localization),
      loads,
      quantityWithRate,
      hours,
      ...amountColumns,
    ],
    operations.map(toOperationItem),
  );
}
