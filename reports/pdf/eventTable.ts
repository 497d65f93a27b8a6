import type {TFunction} from 'i18next';
import type {Operation} from '../../models/operation';
import type {
  OperationRecord,
  Pause,
  ZoneChange,
} from '../../models/operationRecord';
import {getZoneCenter, type Zone} from '../../models/zone';
import {formatCorrectionCause} from '../../utils/correctionTexts';
import {formatDuration} from '../../utils/durationFormatters';
import type {Localization} from '../../utils/localization';
import {formatCoordinates, joinDetails} from '../../utils/textFormatters';
import {createCrossingsCells} from './crossingsCells';
import {
  createRow,
  createStack,
  createText,
  deferBlock,
  EMPTY_BLOCK,
  type Block,
  type Column,
} from './layout/blocks';
import type {Section} from './layout/paginate';
import {createHeaderRow, type TitledColumn} from './layout/table';
import {
  listTimelineItems,
  type AddedLoadsItem,
  type TimelineItem,
} from './timeline';

const LOAD_COLUMN: Column = {widthPt: 45};

function listColumns(t: TFunction): TitledColumn[] {
  return [
    {title: t('pdf.events.load'), ...LOAD_COLUMN},
    {title: t('pdf.events.entered')},
    {title: t('pdf.events.left')},
    {title: t('pdf.events.inZone'), widthPt: 42, align: 'right'},
  ];
}

/** A row without QR codes. */
function createTextRow(
  title: string,
  caption: string,
  loadCell = EMPTY_BLOCK,
): Block {
  return createRow(
    'event',
    [LOAD_COLUMN, {}],
    [
      loadCell,
      createStack(createText('value', title), createText('caption', caption)),
    ],
  );
}

function createAddedLoadsRow(
  {firstLoadNumber, loadCount, correction: {cause, loadAt}}: AddedLoadsItem,
  {utcOffsetMin}: Operation,
  {t, formatTime}: Localization,
): Block {
  const lastLoadNumber = firstLoadNumber + loadCount - 1;
  return createTextRow(
    joinDetails(
      t('pdf.events.added'),
      loadAt !== null && formatTime(loadAt, utcOffsetMin),
    ),
    joinDetails(
      formatCorrectionCause({cause}, t),
      loadAt === null && t('pdf.events.noTime'),
    ),
    loadCount > 1
      ? createText('value', `${firstLoadNumber}–${lastLoadNumber}`)
      : createText('figure', String(firstLoadNumber)),
  );
}

function createPauseRow(
  {startedAt, endedAt}: Pause,
  {utcOffsetMin}: Operation,
  {t, formatTimeRange}: Localization,
): Block {
  return createTextRow(
    joinDetails(
      t('pdf.events.pause'),
      formatTimeRange({startedAt, endedAt, utcOffsetMin}),
    ),
    joinDetails(
      endedAt !== null && formatDuration(endedAt - startedAt),
      t('pdf.operation.notWorkingTime'),
    ),
  );
}

function formatZone(zone: Zone, t: TFunction): string {
  const radius = t('pdf.operation.radius', {radiusM: zone.radiusM});
  return `${formatCoordinates(getZoneCenter(zone))} (${radius})`;
}

function createZoneChangeRow(
  {at, previousZone, zone}: ZoneChange,
  {utcOffsetMin}: Operation,
  {t, formatTime}: Localization,
): Block {
  return createTextRow(
    joinDetails(t('pdf.events.zoneChange'), formatTime(at, utcOffsetMin)),
    t('pdf.events.zoneChangeDetails', {
      previousZone: formatZone(previousZone, t),
      zone: formatZone(zone, t),
    }),
  );
}

export function createEventTable(
  record: OperationRecord,
  localization: Localization,
): Section {
  const {t} = localization;
  const {operation} = record;
  const columns = listColumns(t);

  function createItemRow(item: TimelineItem): Block {
    switch (item.type) {
      case 'crossings':
        return createRow(
          'event',
          columns,
          createCrossingsCells(item, record, localization),
        );
      case 'addedLoads':
        return createAddedLoadsRow(item, operation, localization);
      case 'pause':
        return createPauseRow(item.pause, operation, localization);
      case 'zoneChange':
        return createZoneChangeRow(item.zoneChange, operation, localization);
    }
  }

  const rows = listTimelineItems(record).map(item =>
    deferBlock(() => createItemRow(item)),
  );
  return rows.length > 0
    ? {header: createHeaderRow(columns), rows}
    : {rows: [createText('subtitle', t('pdf.events.none'))]};
}
