import {compact} from 'es-toolkit/array/compact';
import type {TFunction} from 'i18next';
import type {LocalDate} from '../../models/localDate';
import type {Operation} from '../../models/operation';
import {
  groupByField,
  groupByVehicle,
  sumOperations,
  type Totals,
} from '../../models/totals';
import type {Localization} from '../../utils/localization';
import {formatVehicleName, joinDetails} from '../../utils/textFormatters';
import {createFigureColumns, type GroupColumn} from './figureColumns';
import {formatDayOffset, formatWrappingTimeRange} from './formatters';
import {createStack, createText} from './layout/blocks';
import type {PdfDocument} from './layout/document';
import type {Section} from './layout/paginate';
import {createTable, type TableColumn} from './layout/table';
import {
  createFigurePanel,
  createLetterhead,
  createNotice,
  type Business,
} from './sections';
import {
  createSourceMark,
  describeMissingQuantity,
  listTotalFigures,
  toOperationItem,
  type OperationItem,
} from './summaryParts';

function listOperationColumns(
  localization: Localization,
): TableColumn<OperationItem>[] {
  const {t} = localization;
  return [
    {
      title: t('pdf.daily.time'),
      widthPt: 66,
      createCell: ({operation}) =>
        createStack(
          createText('body', formatWrappingTimeRange(operation, localization)),
          createText(
            'caption',
            formatDayOffset(operation.endedAt, operation, t),
          ),
          createText('caption', t(`common.mode.${operation.mode}`)),
        ),
      totalCell: createText('strong', t('pdf.total')),
    },
    {
      title: t('common.field'),
      createCell: ({operation, snapshot}) =>
        createStack(
          createText('strong', snapshot.fieldName ?? t('common.noField')),
          createText('caption', snapshot.farmName),
          createText('caption', operation.material),
        ),
    },
    {
      title: t('common.vehicle'),
      createCell: ({operation, snapshot: {vehicle}}) =>
        createStack(
          createText('body', formatVehicleName(vehicle, t)),
          createText(
            'caption',
            joinDetails(vehicle.plate, operation.driverName),
          ),
          createSourceMark(operation, t),
        ),
    },
  ];
}

function createVehicleColumn(t: TFunction): GroupColumn {
  return {
    title: t('common.vehicle'),
    createCell: ({snapshot: {vehicle}}) =>
      createStack(
        createText('strong', formatVehicleName(vehicle, t)),
        createText('caption', vehicle.plate),
      ),
    totalCell: createText('strong', t('pdf.total')),
  };
}

function createFieldColumn({t, formatArea}: Localization): GroupColumn {
  return {
    title: t('common.field'),
    createCell: ({snapshot: {fieldName, farmName, areaHa}}) =>
      createStack(
        createText('strong', fieldName ?? t('common.noField')),
        createText(
          'caption',
          joinDetails(farmName, areaHa !== null && formatArea(areaHa)),
        ),
      ),
    totalCell: createText('strong', t('pdf.total')),
  };
}

function listTables(
  operations: Operation[],
  totals: Totals,
  localization: Localization,
): Section[] {
  const {t} = localization;
  if (operations.length === 0) {
    return [{rows: [createText('subtitle', t('pdf.noOperations'))]}];
  }
  const {loads, quantity, rate, hours} = createFigureColumns(
    totals,
    localization,
  );
  return [
    createTable(
      t('pdf.operations'),
      [...listOperationColumns(localization), loads, quantity, hours],
      operations.map(toOperationItem),
    ),
    createTable(
      t('pdf.daily.byVehicle'),
      [createVehicleColumn(t), loads, quantity, hours],
      groupByVehicle(operations),
    ),
    createTable(
      t('pdf.byField'),
      [createFieldColumn(localization), rate, loads, quantity, hours],
      groupByField(operations),
    ),
  ];
}

/** It shows no prices, because it mixes the operations of several customers. */
export function createDailyDocument(
  {localDate, operations}: {localDate: LocalDate; operations: Operation[]},
  business: Business,
  localization: Localization,
): PdfDocument {
  const {t, formatDate} = localization;
  const title = t('pdf.daily.title');
  const totals = sumOperations(operations);
  const notes = compact([describeMissingQuantity(operations, t)]);
  const subtitles = [
    formatDate(localDate, 'full'),
    t('common.operationCount', {count: operations.length}),
  ];
  return {
    title: joinDetails(title, formatDate(localDate, 'short')),
    sections: [
      createLetterhead(title, subtitles, business),
      createFigurePanel(listTotalFigures(totals, localization)),
      createNotice(notes.map(note => createText('body', note))),
      ...listTables(operations, totals, localization),
    ],
  };
}
