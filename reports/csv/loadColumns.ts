import {groupBy} from 'es-toolkit/array/groupBy';
import {memoize} from 'es-toolkit/function/memoize';
import {round} from 'es-toolkit/math/round';
import type {TFunction} from 'i18next';
import type {SqlExecutor} from '../../database/connection';
import {listCorrections} from '../../database/correctionRepository';
import {listZoneEvents} from '../../database/zoneEventRepository';
import {listLoads, type Load} from '../../models/loads';
import {isManualOperation, type Operation} from '../../models/operation';
import {formatCorrectionCause} from '../../utils/correctionTexts';
import type {Localization} from '../../utils/localization';
import {formatUtcOffset} from '../utcOffset';
import {formatDateTime, type CsvColumn} from './csvFormat';
import {createUnitColumn, listIdentityColumns} from './operationColumns';

const COORDINATE_DIGITS = 6;

interface LoadRow extends Load {
  operation: Operation;
}

export async function readLoadRows(
  executor: SqlExecutor,
  operations: Operation[],
): Promise<LoadRow[]> {
  const ids = operations.map(operation => operation.id);
  const getOperationId = (row: {operationId: string}) => row.operationId;
  const events = groupBy(await listZoneEvents(executor, ids), getOperationId);
  const corrections = groupBy(
    await listCorrections(executor, ids),
    getOperationId,
  );
  return operations.flatMap(operation =>
    listLoads(events[operation.id] ?? [], corrections[operation.id] ?? []).map(
      load => ({...load, operation}),
    ),
  );
}

function toLoadColumn([
  header,
  getValue,
]: CsvColumn<Operation>): CsvColumn<LoadRow> {
  // A translation costs more than the rest of the row.
  const getCachedValue = memoize(getValue);
  return [header, row => getCachedValue(row.operation)];
}

function createSourceColumn(t: TFunction): CsvColumn<LoadRow> {
  const labels = {
    manual: t('common.enteredByHand'),
    gps: t('csv.gps'),
    added: t('csv.added'),
  };
  return [
    t('csv.source'),
    ({operation, event}) =>
      isManualOperation(operation)
        ? labels.manual
        : labels[event ? 'gps' : 'added'],
  ];
}

export function listLoadColumns(
  localization: Localization,
): CsvColumn<LoadRow>[] {
  const {t} = localization;
  return [
    ...listIdentityColumns(localization).map(toLoadColumn),
    [t('csv.loadNumber'), row => row.loadNumber],
    [t('common.quantity'), row => row.operation.capacity?.amount],
    toLoadColumn(createUnitColumn(localization)),
    [t('csv.time'), row => formatDateTime(row.at, row.operation.utcOffsetMin)],
    [t('csv.timeZone'), row => formatUtcOffset(row.operation.utcOffsetMin)],
    [
      t('csv.latitude'),
      ({event}) => event && round(event.lat, COORDINATE_DIGITS),
    ],
    [
      t('csv.longitude'),
      ({event}) => event && round(event.lon, COORDINATE_DIGITS),
    ],
    createSourceColumn(t),
    [
      t('csv.note'),
      ({correction}) => correction && formatCorrectionCause(correction, t),
    ],
    [t('csv.operationId'), row => row.operation.id],
  ];
}
