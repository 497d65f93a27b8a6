import {isManualOperation, type Operation} from '../../models/operation';
import type {OperationRecord} from '../../models/operationRecord';
import {sumOperations} from '../../models/totals';
import {getZoneCenter} from '../../models/zone';
import {formatDuration, formatHours} from '../../utils/durationFormatters';
import type {Localization} from '../../utils/localization';
import {
  formatCoordinates,
  formatVehicleName,
  joinDetails,
} from '../../utils/textFormatters';
import {formatUtcOffset} from '../utcOffset';
import {createEventTable} from './eventTable';
import {
  formatDayOffset,
  formatQuantityList,
  formatRateList,
} from './formatters';
import {createText} from './layout/blocks';
import type {PdfDocument} from './layout/document';
import type {Section} from './layout/paginate';
import {
  createCorrectionRows,
  createCountSummary,
  createWarningSection,
} from './reviewSections';
import {
  createDetailGrid,
  createFigurePanel,
  createLetterhead,
  createNotice,
  type Business,
  type LabelledValue,
} from './sections';

function listSubtitles(
  operation: Operation,
  {t, formatDate, formatTimeRange}: Localization,
): string[] {
  const timeRange = joinDetails(
    formatTimeRange(operation),
    formatDayOffset(operation.endedAt, operation, t),
  );
  return [
    joinDetails(
      t(`common.mode.${operation.mode}`),
      formatDate(operation.localDate, 'full'),
    ),
    `${timeRange} (${formatUtcOffset(operation.utcOffsetMin)})`,
  ];
}

function listDetails(
  operation: Operation,
  {t, formatArea, formatQuantity}: Localization,
): LabelledValue[] {
  const {zone, capacity, pausedDurationMs} = operation;
  const {farmName, fieldName, areaHa, vehicle} = operation.snapshot;
  return [
    {label: t('common.farm'), value: farmName},
    {
      label: t('common.field'),
      value: fieldName,
      caption: areaHa === null ? null : formatArea(areaHa),
    },
    {
      label: t('common.vehicle'),
      value: formatVehicleName(vehicle, t),
      caption: vehicle.plate,
    },
    {
      label: t('pdf.operation.zone'),
      value: zone && formatCoordinates(getZoneCenter(zone)),
      caption: zone && t('pdf.operation.radius', {radiusM: zone.radiusM}),
    },
    {label: t('common.material'), value: operation.material},
    {
      label: t('pdf.operation.perLoad'),
      value: capacity && formatQuantity(capacity),
    },
    {label: t('common.driver'), value: operation.driverName},
    {
      label: t('pdf.operation.pauses'),
      value: pausedDurationMs > 0 ? formatDuration(pausedDurationMs) : null,
    },
  ];
}

function listFigures(
  operation: Operation,
  localization: Localization,
): LabelledValue[] {
  const {t, formatNumber} = localization;
  const {loadCount, quantities, workingTimeMs} = sumOperations([operation]);
  const {areaHa} = operation.snapshot;
  return [
    {label: t('pdf.loads', {count: loadCount}), value: formatNumber(loadCount)},
    {
      label: t('common.quantity'),
      value: formatQuantityList(quantities, localization),
    },
    {
      label: t('common.rate'),
      value: formatRateList(quantities, areaHa, localization),
    },
    {label: t('common.workingTime'), value: formatHours(workingTimeMs)},
  ];
}

function listEvidenceSections(
  record: OperationRecord,
  localization: Localization,
): Section[] {
  const {t} = localization;
  const {operation} = record;
  const correctionRows = createCorrectionRows(record, localization);
  if (isManualOperation(operation)) {
    const notice = createNotice([
      createText('warning', t('common.enteredByHand')),
      createText('body', t('pdf.operation.manualEntry')),
    ]);
    return [notice, {rows: correctionRows}];
  }
  return [
    {rows: [createCountSummary(operation, localization), ...correctionRows]},
    createWarningSection(operation, localization),
    createEventTable(record, localization),
  ];
}

export function createOperationDocument(
  record: OperationRecord,
  business: Business,
  localization: Localization,
): PdfDocument {
  const {t, formatDate} = localization;
  const {operation} = record;
  const {fieldName, farmName} = operation.snapshot;
  const title = t('pdf.operation.title');
  return {
    title: joinDetails(
      title,
      formatDate(operation.localDate, 'short'),
      fieldName,
      farmName,
    ),
    sections: [
      createLetterhead(title, listSubtitles(operation, localization), business),
      ...createDetailGrid(listDetails(operation, localization)),
      createFigurePanel(listFigures(operation, localization)),
      ...listEvidenceSections(record, localization),
    ],
  };
}
