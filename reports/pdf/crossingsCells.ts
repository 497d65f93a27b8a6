import type {TFunction} from 'i18next';
import {isPausedAt} from '../../counting/pauseTime';
import {COUNTED_EVENT_TYPES} from '../../counting/processFix';
import type {OperationRecord} from '../../models/operationRecord';
import {getEventGeoUri, type ZoneEvent} from '../../models/zoneEvent';
import {formatCorrectionCause} from '../../utils/correctionTexts';
import {formatDuration} from '../../utils/durationFormatters';
import type {Localization} from '../../utils/localization';
import {
  EMPTY_VALUE,
  formatCoordinates,
  joinDetails,
} from '../../utils/textFormatters';
import {formatDayOffset} from './formatters';
import {
  createRow,
  createStack,
  createText,
  EMPTY_BLOCK,
  type Block,
  type Column,
} from './layout/blocks';
import {QR_CODE_SIZE_PT} from './layout/styles';
import {createQrCode} from './qrCode';
import type {CrossingsItem} from './timeline';

const EVENT_CELL_COLUMNS: Column[] = [{widthPt: QR_CODE_SIZE_PT}, {}];

/** Explains why a crossing in the counting direction is not a load. */
function createStatus(
  event: ZoneEvent,
  {removal}: CrossingsItem,
  record: OperationRecord,
  t: TFunction,
): Block {
  if (removal?.zoneEventId === event.id) {
    return createStack(
      createText('mark', t('pdf.events.removed')),
      createText('caption', formatCorrectionCause({cause: removal.cause}, t)),
    );
  }
  const countedType = COUNTED_EVENT_TYPES[record.operation.mode];
  if (event.counted || event.type !== countedType) {
    return EMPTY_BLOCK;
  }
  const key = isPausedAt(record.pauses, event.at)
    ? 'notCountedInPause'
    : 'notCounted';
  return createText('mark', t(`pdf.events.${key}`));
}

function isStartInside({events}: CrossingsItem, record: OperationRecord) {
  return events[0].type === 'exit' && events[0] === record.events[0];
}

function isEndInside({events}: CrossingsItem, record: OperationRecord) {
  return events[0].type === 'enter' && events[0] === record.events.at(-1);
}

function describeMissingEvent(
  item: CrossingsItem,
  record: OperationRecord,
  t: TFunction,
): string {
  if (isStartInside(item, record)) {
    return t('pdf.events.startedInside');
  }
  return isEndInside(item, record)
    ? t('pdf.events.endedInside')
    : t('pdf.events.notRecorded');
}

function createEventCell(
  type: ZoneEvent['type'],
  item: CrossingsItem,
  record: OperationRecord,
  {t, formatTime}: Localization,
): Block {
  const event = item.events.find(candidate => candidate.type === type);
  if (!event) {
    return createText('subtitle', describeMissingEvent(item, record, t));
  }
  const time = joinDetails(
    formatTime(event.at, record.operation.utcOffsetMin, 'seconds'),
    formatDayOffset(event.at, record.operation, t),
  );
  return createRow('plain', EVENT_CELL_COLUMNS, [
    createQrCode(getEventGeoUri(event)),
    createStack(
      createText('value', time),
      createText('caption', formatCoordinates(event)),
      createStatus(event, item, record, t),
    ),
  ]);
}

function getTimeInZoneMs(
  item: CrossingsItem,
  record: OperationRecord,
): number | null {
  const [firstEvent, secondEvent] = item.events;
  const {startedAt, endedAt} = record.operation;
  if (secondEvent) {
    return secondEvent.at - firstEvent.at;
  }
  if (isStartInside(item, record)) {
    return firstEvent.at - startedAt;
  }
  return isEndInside(item, record) && endedAt !== null
    ? endedAt - firstEvent.at
    : null;
}

function formatTimeInZone(durationMs: number | null): string {
  // It is negative after a clock step or an edit of the operation's times.
  return durationMs !== null && durationMs > 0
    ? formatDuration(durationMs)
    : EMPTY_VALUE;
}

/** Returns the cells for the load number, entry, exit and time in the zone. */
export function createCrossingsCells(
  item: CrossingsItem,
  record: OperationRecord,
  localization: Localization,
): Block[] {
  return [
    item.loadNumber === null
      ? createText('subtitle', EMPTY_VALUE)
      : createText('figure', String(item.loadNumber)),
    createEventCell('enter', item, record, localization),
    createEventCell('exit', item, record, localization),
    createText('body', formatTimeInZone(getTimeInZoneMs(item, record))),
  ];
}
