import {isActiveCorrection, type Correction} from '../../models/correction';
import {createId} from '../../models/entity';
import {listLoads, type Load} from '../../models/loads';
import type {OperationRecord} from '../../models/operationRecord';

/** Why and when the count changes. */
type CorrectionOrigin = Pick<Correction, 'cause' | 'createdAt'> &
  Partial<Pick<Correction, 'note'>>;

export function appendCorrection(
  record: OperationRecord,
  fields: CorrectionOrigin & Pick<Correction, 'type'> & Partial<Correction>,
): OperationRecord {
  const correction: Correction = {
    id: createId(),
    operationId: record.operation.id,
    zoneEventId: null,
    visitId: null,
    loadAt: null,
    findingKey: null,
    evidence: null,
    note: null,
    revokedAt: null,
    ...fields,
  };
  return {...record, corrections: [...record.corrections, correction]};
}

export function replaceCorrection(
  record: OperationRecord,
  replacement: Correction,
): OperationRecord {
  return {
    ...record,
    corrections: record.corrections.map(correction =>
      correction.id === replacement.id ? replacement : correction,
    ),
  };
}

function revokeCorrection(
  record: OperationRecord,
  correction: Correction,
  {createdAt, note = correction.note}: CorrectionOrigin,
): OperationRecord {
  return replaceCorrection(record, {...correction, revokedAt: createdAt, note});
}

export function addLoad(
  record: OperationRecord,
  loadAt: number | null,
  origin: CorrectionOrigin,
): OperationRecord {
  return appendCorrection(record, {...origin, type: 'add', loadAt});
}

/** Removes a counted load, or revokes the correction of an added one. */
export function removeLoad(
  record: OperationRecord,
  load: Load,
  origin: CorrectionOrigin,
): OperationRecord {
  return load.correction
    ? revokeCorrection(record, load.correction, origin)
    : appendCorrection(record, {
        ...origin,
        type: 'remove',
        zoneEventId: load.event?.id ?? null,
        loadAt: load.at,
      });
}

export function findLastLoad(record: OperationRecord): Load | undefined {
  return listLoads(record.events, record.corrections).at(-1);
}

export function removeLastLoad(
  record: OperationRecord,
  origin: CorrectionOrigin,
): OperationRecord {
  const load = findLastLoad(record);
  if (!load) {
    throw new Error('finalCount must be above 0 to remove a load, received 0');
  }
  return removeLoad(record, load, origin);
}

/** Prefers a load that the stepper removed, which keeps its GPS evidence. */
function incrementCount(record: OperationRecord, origin: CorrectionOrigin) {
  const removal = record.corrections
    .filter(isActiveCorrection)
    .filter(({type, cause}) => type === 'remove' && cause === 'count_edit')
    .at(-1);
  return removal
    ? revokeCorrection(record, removal, origin)
    : addLoad(record, null, origin);
}

/** Adds or removes one load at a time until there are `loadCount`. */
export function setLoadCount(
  record: OperationRecord,
  loadCount: number,
  origin: CorrectionOrigin,
): OperationRecord {
  if (!Number.isInteger(loadCount) || loadCount < 0) {
    throw new Error(
      `loadCount must be a non-negative integer, received ${loadCount}`,
    );
  }
  const difference =
    loadCount - listLoads(record.events, record.corrections).length;
  const applyStep = difference > 0 ? incrementCount : removeLastLoad;
  let result = record;
  for (let index = 0; index < Math.abs(difference); index += 1) {
    result = applyStep(result, origin);
  }
  return result;
}
